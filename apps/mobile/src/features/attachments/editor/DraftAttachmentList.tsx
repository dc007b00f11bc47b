import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isMediaAttachment } from '../../drafts/DraftAttachment';
import { useDraftAttachments, useImportCount } from '../../uploads/attachmentHooks';
import { isVisualMedia } from '../media/mediaSource';
import { DraftCard } from './list/DraftCard';
import { DraftGrid } from './list/DraftGrid';
import { MetaChips } from './list/MetaChips';

export function DraftAttachmentList({ draftId }: { draftId: string }): ReactElement | null {
  const attachments = useDraftAttachments(draftId);
  const importCount = useImportCount(draftId);
  const mediaAttachments = attachments.filter(isMediaAttachment);
  const visualAttachments = mediaAttachments.filter(isVisualMedia);

  if (attachments.length + importCount === 0) return null;
  return (
    <View style={styles.list}>
      {visualAttachments.length + importCount > 0 && (
        <DraftGrid draftId={draftId} attachments={visualAttachments} importCount={importCount} />
      )}
      {mediaAttachments
        .filter((attachment) => !isVisualMedia(attachment))
        .map((attachment) => (
          <DraftCard key={attachment.id} draftId={draftId} attachment={attachment} />
        ))}
      <MetaChips draftId={draftId} />
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 10, marginTop: 6 } });
