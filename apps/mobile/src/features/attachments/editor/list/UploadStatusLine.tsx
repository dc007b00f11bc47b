import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { ErrorText } from '../../../../components/ErrorText';
import { Icon } from '../../../../components/Icon';
import { ProgressRing } from '../../../../components/ProgressRing';
import { Text } from '../../../../components/Text';
import { SPACING } from '../../../../theme/metrics';
import type { DraftMediaAttachment } from '../../../drafts/DraftAttachment';
import { useUploadProgress } from '../../../uploads/attachmentHooks';
import { describeUploadFailure } from '../../../uploads/uploadFailures';
import { useUploadStatus } from './useUploadStatus';

interface UploadStatusLineProps {
  attachment: DraftMediaAttachment;
  name: string;
  onRetry: () => void;
}

/** The last line of a voice note's or a file's card. Empty once the upload is complete. */
export function UploadStatusLine({
  attachment,
  name,
  onRetry,
}: UploadStatusLineProps): ReactElement | null {
  const status = useUploadStatus(attachment);
  const progress = useUploadProgress(attachment);

  if (status === 'uploaded') return null;
  if (status === 'failed' || status === 'refused') {
    return (
      <View style={styles.line}>
        <View style={styles.message}>
          <ErrorText message={describeUploadFailure(attachment)} />
        </View>
        {status === 'failed' && (
          <Button
            label="Retry"
            accessibilityLabel={`Retry uploading ${name}`}
            variant="tinted"
            size="small"
            onPress={onRetry}
          />
        )}
      </View>
    );
  }
  return (
    <View style={styles.line}>
      {status === 'offline' ? (
        <Icon icon={CloudOff} size={16} color="textMuted" />
      ) : (
        <ProgressRing
          progress={progress}
          accessibilityLabel={`Uploading ${name}`}
          size={16}
          color="accent"
        />
      )}
      <Text variant="caption" color="textMuted" style={styles.message}>
        {status === 'offline'
          ? 'Waiting for a connection'
          : `Uploading · ${Math.floor(progress * 100)}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingStart: SPACING.xs },
  message: { flex: 1 },
});
