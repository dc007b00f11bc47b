import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api/useIsOnline';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { formatByteSize } from '../../../formatting/units';
import { SPACING } from '../../../theme/metrics';
import { isMediaAttachment } from '../../drafts/DraftAttachment';
import { useDraftAttachments, useUploadedBytes } from '../../uploads/attachmentHooks';

export function UploadStatus({ draftId }: { draftId: string }): ReactElement {
  const isOnline = useIsOnline();
  const media = useDraftAttachments(draftId).filter(isMediaAttachment);
  const uploadedBytes = useUploadedBytes(media);
  const totalBytes = media.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const uploadedCount = media.filter(({ uploadState }) => uploadState === 'uploaded').length;

  function describeProgress(): string {
    if (uploadedCount === media.length) return 'Just a moment…';
    if (!isOnline) return 'Waiting for a connection…';
    const bytes = `${formatByteSize(uploadedBytes)} of ${formatByteSize(totalBytes)}`;
    return `Uploading ${uploadedCount + 1} of ${media.length} · ${bytes}`;
  }

  return (
    <View style={styles.status}>
      <Text color="textMuted" align="center" style={styles.text}>
        {describeProgress()}
      </Text>
      {totalBytes > 0 && (
        <ProgressBar progress={uploadedBytes / totalBytes} accessibilityLabel="Upload progress" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.xl },
  text: { fontVariant: ['tabular-nums'] },
});
