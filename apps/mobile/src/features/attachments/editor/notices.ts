import type { LucideIcon } from 'lucide-react-native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MicOff from 'lucide-react-native/icons/mic-off';

import { MESSAGE_BY_ERROR_CODE } from '../../../api/errorMessages';
import type { Permission } from '../../../services/results';
import type { RejectedMedia } from '../../uploads/MediaImporter';
import { describeAttachmentFailure } from '../../uploads/uploadFailures';

/** An inline message about the user's last action. */
export interface Notice {
  icon: LucideIcon;
  message: string;
  action?: 'openSettings' | 'editLocation';
}

export const PERMISSION_NOTICES: Record<Permission, Notice> = {
  photos: {
    icon: ImageOff,
    message: 'Allow photo access to add pictures from your library.',
    action: 'openSettings',
  },
  camera: {
    icon: CameraOff,
    message: 'Allow camera access to take a photo or video.',
    action: 'openSettings',
  },
  microphone: {
    icon: MicOff,
    message: 'Allow microphone access to record a voice note.',
    action: 'openSettings',
  },
  location: {
    icon: MapPinOff,
    message: 'Allow location access to use your position, or type the place instead.',
    action: 'openSettings',
  },
};

export const ATTACHMENT_LIMIT_NOTICE: Notice = {
  icon: CircleAlert,
  message: MESSAGE_BY_ERROR_CODE.attachment_limit_reached,
};

export const PICKER_FAILURE_NOTICE: Notice = {
  icon: CircleAlert,
  message: 'Couldn’t read that. If it’s stored in the cloud, download it and try again.',
};

export const RECORDER_FAILURE_NOTICE: Notice = {
  icon: MicOff,
  message: 'Couldn’t record. End any call or other recording and try again.',
};

export const LOCATION_REQUIRED_NOTICE: Notice = {
  icon: MapPinOff,
  message: 'Add a place first, then add its weather.',
  action: 'editLocation',
};

export const POSITION_REQUIRED_NOTICE: Notice = {
  icon: MapPinOff,
  message: 'Weather needs a place on the map. Use your position or try a nearby town.',
  action: 'editLocation',
};

/** Returns null when every one of the `pickedCount` items was added. */
export function getRejectionNotice(
  rejections: RejectedMedia[],
  pickedCount: number,
): Notice | null {
  if (rejections.length === 0) return null;
  const sentences = new Set(
    rejections.map(({ media, reason }) => describeAttachmentFailure(reason, media.kind)),
  );
  const summary =
    pickedCount > 1 ? [`Added ${pickedCount - rejections.length} of ${pickedCount}.`] : [];
  return { icon: CircleAlert, message: [...summary, ...sentences].join(' ') };
}
