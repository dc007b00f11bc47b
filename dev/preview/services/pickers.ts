import type {
  DocumentPicker,
  MediaPicker,
  PickedFile,
  PickedMedia,
  PickResult,
} from '@capsule/mobile/src/services/pickers';

import { findPermissionDenial } from '../deviceSettings';
import { convertToJpeg, loadVideo } from './mediaDecoding';

export const mediaPicker: MediaPicker = {
  pickFromLibrary: async (maxCount) =>
    findPermissionDenial('photos') ?? pickFiles('image/*,video/*', maxCount, toPickedMedia),
  captureWithCamera: async (kind) =>
    findPermissionDenial('camera') ??
    pickFiles(kind === 'photo' ? 'image/*' : 'video/*', 1, toPickedMedia),
  createVideoPoster: async (videoUri) =>
    URL.createObjectURL(await convertToJpeg(await loadVideo(videoUri))),
};

export const documentPicker: DocumentPicker = {
  pickDocuments: () => pickFiles('', Infinity, toPickedFile),
};

async function pickFiles<Item>(
  accept: string,
  maxCount: number,
  toItem: (file: File) => Item | Promise<Item>,
): Promise<PickResult<Item>> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: maxCount > 1, hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const files = [...(input.files ?? [])].slice(0, maxCount);
  if (files.length === 0) return { status: 'cancelled' };
  return { status: 'picked', items: await Promise.all(files.map(async (file) => toItem(file))) };
}

function toPickedFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    fileName: file.name,
    mimeType: file.type || null,
    sizeBytes: file.size,
  };
}

async function toPickedMedia(file: File): Promise<PickedMedia> {
  if (file.type.startsWith('video/')) {
    const pickedFile = toPickedFile(file);
    const { duration } = await loadVideo(pickedFile.uri);
    const durationSec = Number.isFinite(duration) ? duration : null;
    return { ...pickedFile, kind: 'video', durationSec };
  }
  const jpeg = file.type === 'image/jpeg' ? file : await convertToJpeg(file);
  const fileName = file.name.replace(/\.\w+$/, '.jpg');
  const pickedFile = toPickedFile(new File([jpeg], fileName, { type: jpeg.type }));
  return { ...pickedFile, kind: 'photo', durationSec: null };
}
