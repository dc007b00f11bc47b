import { MAX_DURATION_SECONDS, MAX_SIZE_BYTES } from '@capsule/contract';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';

import { ActionSheet } from '../../../../components/ActionSheet';
import { formatByteSize } from '../../../../formatting/units';
import type { MediaPickers } from '../useMediaPickers';

interface MediaSourceSheetProps {
  isVisible: boolean;
  remainingCount: number;
  pickers: MediaPickers;
  onClose: () => void;
}

export function MediaSourceSheet({
  remainingCount,
  pickers,
  ...sheetProps
}: MediaSourceSheetProps): ReactElement {
  return (
    <ActionSheet
      {...sheetProps}
      title="Add a photo or video"
      actions={[
        {
          label: 'Choose from library',
          description: `Room for ${remainingCount} more`,
          icon: Images,
          onPress: () => pickers.pickFromLibrary(remainingCount),
        },
        {
          label: 'Take a photo',
          description: 'Capture this moment',
          icon: Camera,
          onPress: () => pickers.captureWithCamera('photo'),
        },
        {
          label: 'Record a video',
          description: `Up to ${MAX_DURATION_SECONDS.video / 60} minutes and ${formatByteSize(MAX_SIZE_BYTES.video)}`,
          icon: Video,
          onPress: () => pickers.captureWithCamera('video'),
        },
      ]}
    />
  );
}
