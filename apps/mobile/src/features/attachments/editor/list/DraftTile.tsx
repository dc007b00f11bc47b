import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../../components/IconButton';
import { PressableScale } from '../../../../components/PressableScale';
import { ProgressRing } from '../../../../components/ProgressRing';
import { createThemedStyles } from '../../../../theme/createThemedStyles';
import type { DraftMediaAttachment } from '../../../drafts/DraftAttachment';
import { useUploadProgress } from '../../../uploads/attachmentHooks';
import type { MediaItem } from '../../media/mediaSource';
import { Thumbnail } from '../../media/Thumbnail';
import { TileMessage } from '../../media/TileMessage';
import { useTileStyles } from '../../media/tileStyles';
import { VideoBadge } from '../../media/VideoBadge';
import { useUploadStatus } from './useUploadStatus';

const MESSAGE_BY_STATUS = {
  offline: { icon: CloudOff, message: 'Waiting for a connection' },
  failed: { icon: RotateCw, message: 'Tap to retry' },
  refused: { icon: CircleAlert, message: 'Can’t upload' },
};

const LABEL_SUFFIX_BY_STATUS = {
  uploaded: '',
  uploading: ', uploading',
  offline: ', waiting for a connection',
  failed: ', upload failed. Retry',
  refused: ', can’t upload',
};

interface DraftTileProps {
  attachment: DraftMediaAttachment;
  item: MediaItem;
  name: string;
  onPreview: () => void;
  onRetry: () => void;
  onRemove: () => void;
}

export function DraftTile({
  attachment,
  item,
  name,
  onPreview,
  onRetry,
  onRemove,
}: DraftTileProps): ReactElement {
  const styles = useStyles();
  const tileStyles = useTileStyles();
  const status = useUploadStatus(attachment);
  const progress = useUploadProgress(attachment);
  const canPress = status === 'failed' || item.url !== null;
  const label = name + LABEL_SUFFIX_BY_STATUS[status];

  const content = (
    <>
      {item.url !== null && <Thumbnail key={item.thumbnailUrl} item={item} />}
      {status === 'uploaded' ? (
        item.kind === 'video' && <VideoBadge durationSec={item.durationSec} />
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.scrim]}>
          {status === 'uploading' ? (
            <ProgressRing progress={progress} accessibilityLabel={`Uploading ${name}`} />
          ) : (
            <View style={styles.message}>
              <TileMessage {...MESSAGE_BY_STATUS[status]} color="onPhoto" />
            </View>
          )}
        </View>
      )}
    </>
  );

  return (
    <View style={tileStyles.cell}>
      {canPress ? (
        <PressableScale
          accessibilityLabel={label}
          onPress={status === 'failed' ? onRetry : onPreview}
          style={tileStyles.tile}
        >
          {content}
        </PressableScale>
      ) : (
        <View accessible role="img" accessibilityLabel={label} style={tileStyles.tile}>
          {content}
        </View>
      )}
      <IconButton
        icon={X}
        variant="overlay"
        size={24}
        accessibilityLabel={`Remove ${name}`}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  message: { marginTop: 18 },
  removeButton: { position: 'absolute', top: 0, end: 0 },
}));
