import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api/useIsOnline';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { isDraftTransient } from '../../drafts/Draft';
import { useDraftsState, useDraftValue } from '../../drafts/draftHooks';

export function SaveStatus({ draftId }: { draftId: string }): ReactElement | null {
  const isOnline = useIsOnline();
  const isTransient = useDraftValue(draftId, isDraftTransient);
  const isUnsaved = useDraftsState(({ unsavedDraftIds }) => unsavedDraftIds.includes(draftId));
  if (isTransient || isUnsaved) return null;
  return (
    <View style={styles.status}>
      <Icon icon={isOnline ? Check : CloudOff} size={15} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {isOnline ? 'Draft saved' : 'Saved on this phone'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
});
