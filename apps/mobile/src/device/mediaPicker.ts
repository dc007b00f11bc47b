import { Platform } from 'react-native';
import ImageCropPicker, { type ImageOrVideo } from 'react-native-image-crop-picker';

import type { MediaPicker, PickedMedia, PickResult } from '../services/pickers';
import { getErrorCode } from './errorCode';
import { encodePath } from './fileNames';
import { fileStore } from './fileStore';
import { createVideoPoster } from './videoPoster';

const FILE_SCHEME = 'file://';

/** Keeps a 12-megapixel photo at full size. */
const MAX_PHOTO_DIMENSION_PIXELS = 4096;

const CONVERSION_OPTIONS = {
  // Re-encoding converts HEIC and removes GPS tags. iOS needs `forceJpg` for it, and Android a
  // quality below 1.
  forceJpg: true,
  compressImageQuality: 0.85,
  compressImageMaxWidth: MAX_PHOTO_DIMENSION_PIXELS,
  compressImageMaxHeight: MAX_PHOTO_DIMENSION_PIXELS,
  // iOS only: Android never compresses a video.
  compressVideoPreset: '1280x720',
  loadingLabelText: 'Preparing…',
} as const;

/** iOS returns a URI for a video and a path for a photo. Android prefixes an unencoded path. */
function toFileUri(path: string): string {
  if (!path.startsWith(FILE_SCHEME)) return FILE_SCHEME + encodePath(path);
  return Platform.OS === 'ios' ? path : FILE_SCHEME + encodePath(path.slice(FILE_SCHEME.length));
}

function toPickedMedia(media: ImageOrVideo): PickedMedia {
  // Android reports -1 when it cannot read the duration, and iOS 0 for less than a second.
  const durationMs = ('duration' in media ? media.duration : null) ?? 0;
  return {
    kind: media.mime.startsWith('video/') ? 'video' : 'photo',
    uri: toFileUri(media.path),
    fileName: media.filename ?? null,
    mimeType: media.mime,
    // Android's 32-bit size overflows at 2 GiB.
    sizeBytes: media.size > 0 ? media.size : null,
    durationSec: durationMs > 0 ? durationMs / 1000 : null,
  };
}

async function toPickResult(
  selection: Promise<ImageOrVideo | ImageOrVideo[]>,
): Promise<PickResult<PickedMedia>> {
  try {
    return { status: 'picked', items: [await selection].flat().map(toPickedMedia) };
  } catch (error) {
    switch (getErrorCode(error)) {
      case 'E_PICKER_CANCELLED':
        return { status: 'cancelled' };
      case 'E_NO_LIBRARY_PERMISSION':
        return { status: 'denied', permission: 'photos' };
      case 'E_NO_CAMERA_PERMISSION':
        return { status: 'denied', permission: 'camera' };
      default:
        throw error;
    }
  }
}

async function captureMedia(kind: PickedMedia['kind']): Promise<ImageOrVideo> {
  const media = await ImageCropPicker.openCamera({ ...CONVERSION_OPTIONS, mediaType: kind });
  // iOS keeps the recording from which it exported the video.
  if (kind === 'video' && media.sourceURL) void fileStore.deleteTemporaryFile(media.sourceURL);
  return media;
}

export const mediaPicker: MediaPicker = {
  // Android's fallback picker ignores `maxFiles`. MediaImporter refuses the excess with a message.
  pickFromLibrary: (maxCount) =>
    toPickResult(
      ImageCropPicker.openPicker({
        ...CONVERSION_OPTIONS,
        mediaType: 'any',
        multiple: true,
        maxFiles: maxCount,
      }),
    ),
  captureWithCamera: (kind) => toPickResult(captureMedia(kind)),
  createVideoPoster,
};
