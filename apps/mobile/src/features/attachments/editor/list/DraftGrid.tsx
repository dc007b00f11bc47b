import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Banner } from '../../../../components/Banner';
import { useServices } from '../../../../services/ServicesContext';
import { useTheme } from '../../../../theme/ThemeProvider';
import type { DraftMediaAttachment } from '../../../drafts/DraftAttachment';
import { useAttachmentActions } from '../../../uploads/attachmentHooks';
import { describeUploadFailure } from '../../../uploads/uploadFailures';
import { describeVisualMedia } from '../../media/mediaSource';
import { useTileStyles } from '../../media/tileStyles';
import { FullScreenViewer } from '../../viewer/FullScreenViewer';
import { DraftTile } from './DraftTile';
import { toMediaItem } from './toMediaItem';

interface DraftGridProps {
  draftId: string;
  /** The draft's photos and videos. */
  attachments: DraftMediaAttachment[];
  importCount: number;
}

/** A tile has no room for a sentence, so any failure reason beyond "tap to retry" follows the grid. */
export function DraftGrid({ draftId, attachments, importCount }: DraftGridProps): ReactElement {
  const styles = useTileStyles();
  const { colors } = useTheme();
  const { files } = useServices();
  const { retryUpload, removeAttachment } = useAttachmentActions(draftId);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  const tiles = attachments.map((attachment) => ({
    attachment,
    item: toMediaItem(files, attachment),
  }));
  const viewerItems = tiles.map(({ item }) => item).filter(({ url }) => url !== null);
  const failureMessages = new Set(
    attachments
      .filter(
        ({ uploadState, failureReason }) =>
          uploadState === 'failed' && failureReason !== 'transfer_failed',
      )
      .map(describeUploadFailure),
  );

  return (
    <>
      <View style={styles.grid}>
        {tiles.map(({ attachment, item }, index) => (
          <DraftTile
            key={item.id}
            attachment={attachment}
            item={item}
            name={describeVisualMedia(item, index, tiles.length)}
            onPreview={() => setViewerIndex(viewerItems.indexOf(item))}
            onRetry={() => retryUpload(item.id)}
            onRemove={() => removeAttachment(item.id)}
          />
        ))}
        {Array.from({ length: importCount }, (_, index) => (
          <View key={index} style={styles.cell}>
            <View style={styles.tile}>
              <ActivityIndicator accessibilityLabel="Adding attachment" color={colors.textMuted} />
            </View>
          </View>
        ))}
      </View>
      {[...failureMessages].map((message) => (
        <Banner key={message} icon={CircleAlert} tone="danger" message={message} />
      ))}
      <FullScreenViewer
        items={viewerItems}
        initialIndex={viewerIndex}
        onClose={() => setViewerIndex(null)}
      />
    </>
  );
}
