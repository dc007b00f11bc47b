import { MAX_ATTACHMENT_COUNT } from '@capsule/contract';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Music from 'lucide-react-native/icons/music';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../../theme/metrics';
import { useDraftAttachments, useImportCount } from '../../uploads/attachmentHooks';
import { getCoordinates } from '../cards/locationCoordinates';
import { NoticeBanner } from './NoticeBanner';
import {
  ATTACHMENT_LIMIT_NOTICE,
  LOCATION_REQUIRED_NOTICE,
  POSITION_REQUIRED_NOTICE,
  type Notice,
} from './notices';
import { MediaSourceSheet } from './sheets/MediaSourceSheet';
import { MetaSheet } from './sheets/MetaSheet';
import { ToolButton } from './ToolButton';
import { useMediaPickers } from './useMediaPickers';
import { useMetaAttachments, type MetaKind } from './useMetaAttachments';
import { useSheetState } from './useSheetState';
import { VoiceTool } from './VoiceTool';

const META_TOOLS = [
  { kind: 'location', label: 'Place', icon: MapPin },
  { kind: 'music', label: 'Music', icon: Music },
  { kind: 'weather', label: 'Weather', icon: CloudSun },
] as const;

export function AttachmentBar({ draftId }: { draftId: string }): ReactElement {
  const [notice, setNotice] = useState<Notice | null>(null);
  const [isSourceSheetVisible, setIsSourceSheetVisible] = useState(false);
  const metaSheet = useSheetState<MetaKind>();
  const metaAttachments = useMetaAttachments(draftId);
  const pickers = useMediaPickers(draftId, setNotice);
  const remainingCount =
    MAX_ATTACHMENT_COUNT - useDraftAttachments(draftId).length - useImportCount(draftId);

  function runTool(action: () => void, refusal: Notice | null): void {
    setNotice(refusal);
    if (refusal) return;
    Keyboard.dismiss();
    action();
  }

  function requestAddition(addAttachment: () => void): void {
    runTool(addAttachment, remainingCount > 0 ? null : ATTACHMENT_LIMIT_NOTICE);
  }

  function findMetaRefusal(kind: MetaKind): Notice | null {
    if (metaAttachments[kind]) return null;
    if (remainingCount <= 0) return ATTACHMENT_LIMIT_NOTICE;
    if (kind !== 'weather') return null;
    if (!metaAttachments.location) return LOCATION_REQUIRED_NOTICE;
    return getCoordinates(metaAttachments.location.meta) ? null : POSITION_REQUIRED_NOTICE;
  }

  function editMeta(kind: MetaKind): void {
    runTool(() => metaSheet.openSheet(kind), findMetaRefusal(kind));
  }

  return (
    <View>
      {notice && (
        <View style={styles.notice}>
          <NoticeBanner
            notice={notice}
            onEditLocation={() => editMeta('location')}
            onDismiss={() => setNotice(null)}
          />
        </View>
      )}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.tools}
      >
        <ToolButton
          label="Photo"
          icon={ImageIcon}
          onPress={() => requestAddition(() => setIsSourceSheetVisible(true))}
        />
        <VoiceTool draftId={draftId} onRequest={requestAddition} onNotice={setNotice} />
        <ToolButton
          label="File"
          icon={Paperclip}
          onPress={() => requestAddition(pickers.pickDocuments)}
        />
        {META_TOOLS.map(({ kind, label, icon }) => (
          <ToolButton
            key={kind}
            label={label}
            icon={icon}
            isAdded={metaAttachments[kind] !== undefined}
            onPress={() => editMeta(kind)}
          />
        ))}
      </ScrollView>
      <MediaSourceSheet
        isVisible={isSourceSheetVisible}
        remainingCount={remainingCount}
        pickers={pickers}
        onClose={() => setIsSourceSheetVisible(false)}
      />
      <MetaSheet draftId={draftId} sheet={metaSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: SPACING.md, paddingHorizontal: SPACING.md },
  tools: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
