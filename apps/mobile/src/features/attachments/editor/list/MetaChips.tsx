import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../../components/Chip';
import type { Formatter } from '../../../../formatting/createFormatter';
import { useFormatter } from '../../../../formatting/useFormatter';
import { SPACING } from '../../../../theme/metrics';
import type { DraftMetaAttachment } from '../../../drafts/DraftAttachment';
import { getConditionName, getWeatherCondition } from '../../cards/weatherConditions';
import { MetaSheet } from '../sheets/MetaSheet';
import { useMetaAttachments, type MetaKind } from '../useMetaAttachments';
import { useSheetState } from '../useSheetState';

function getChipContent(
  { kind, meta }: DraftMetaAttachment,
  { formatTemperature }: Formatter,
): { label: string; icon: LucideIcon } {
  switch (kind) {
    case 'location':
      return { label: meta.label, icon: MapPin };
    case 'music':
      return { label: meta.artist ? `${meta.title} · ${meta.artist}` : meta.title, icon: Music };
    case 'weather':
      return {
        label: `${formatTemperature(meta.tempC)} ${getConditionName(meta)}`,
        icon: getWeatherCondition(meta.code).icon,
      };
  }
}

export function MetaChips({ draftId }: { draftId: string }): ReactElement | null {
  const formatter = useFormatter();
  const sheet = useSheetState<MetaKind>();
  const { location, weather, music, removeAttachment } = useMetaAttachments(draftId);
  const attachments = [location, weather, music].filter((attachment) => attachment !== undefined);

  if (attachments.length === 0) return null;
  return (
    <View style={styles.chips}>
      {attachments.map((attachment) => (
        <Chip
          key={attachment.kind}
          {...getChipContent(attachment, formatter)}
          onPress={() => sheet.openSheet(attachment.kind)}
          onRemove={() => removeAttachment(attachment)}
        />
      ))}
      <MetaSheet draftId={draftId} sheet={sheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
});
