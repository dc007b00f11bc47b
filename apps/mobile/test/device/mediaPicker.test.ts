import ImageCropPicker from 'react-native-image-crop-picker';

import { fileStore } from '../../src/device/fileStore';
import { mediaPicker } from '../../src/device/mediaPicker';
import { describeOnPlatform } from './describeOnPlatform';

jest.mock('react-native-image-crop-picker', () => ({
  openPicker: jest.fn(),
  openCamera: jest.fn(),
}));

const openPicker = jest.mocked(ImageCropPicker.openPicker);
const openCamera = jest.mocked(ImageCropPicker.openCamera);

const PHOTO = { path: '/tmp/a.jpg', mime: 'image/jpeg', size: 2048, width: 4, height: 3 };
const VIDEO = { ...PHOTO, path: 'file:///tmp/b.mp4', mime: 'video/mp4', duration: 12_500 };

async function pickItem(media: typeof PHOTO & { duration?: number }) {
  openPicker.mockResolvedValue([media]);
  const result = await mediaPicker.pickFromLibrary(1);
  return result.status === 'picked' ? result.items[0] : undefined;
}

it('converts the path of a photo to a file URI', async () => {
  expect(await pickItem(PHOTO)).toEqual({
    kind: 'photo',
    uri: 'file:///tmp/a.jpg',
    fileName: null,
    mimeType: 'image/jpeg',
    sizeBytes: 2048,
    durationSec: null,
  });
});

it('converts the duration of a video to seconds', async () => {
  expect(await pickItem(VIDEO)).toMatchObject({ kind: 'video', durationSec: 12.5 });
});

it.each([-1, 0])('reports a duration of %d ms as unknown', async (duration) => {
  expect(await pickItem({ ...VIDEO, duration })).toMatchObject({ durationSec: null });
});

it('reports an overflowed size as unknown', async () => {
  expect(await pickItem({ ...VIDEO, size: -5 })).toMatchObject({ sizeBytes: null });
});

it('passes the options that make both platforms re-encode a photo', async () => {
  await pickItem(PHOTO);

  const [options] = openPicker.mock.calls[0];
  expect(options).toMatchObject({ forceJpg: true, compressImageQuality: 0.85 });
});

it('limits the selection to maxCount', async () => {
  openPicker.mockResolvedValue([]);

  await mediaPicker.pickFromLibrary(12);

  expect(openPicker).toHaveBeenLastCalledWith(expect.objectContaining({ maxFiles: 12 }));
});

it('opens the camera in the requested mode', async () => {
  openCamera.mockResolvedValue(VIDEO);

  await mediaPicker.captureWithCamera('video');

  expect(openCamera).toHaveBeenLastCalledWith(expect.objectContaining({ mediaType: 'video' }));
});

it('returns a camera capture as a list of one', async () => {
  openCamera.mockResolvedValue(PHOTO);

  expect(await mediaPicker.captureWithCamera('photo')).toMatchObject({
    items: [{ kind: 'photo' }],
  });
});

it.each([
  ['E_PICKER_CANCELLED', { status: 'cancelled' }],
  ['E_NO_LIBRARY_PERMISSION', { status: 'denied', permission: 'photos' }],
  ['E_NO_CAMERA_PERMISSION', { status: 'denied', permission: 'camera' }],
])('converts the rejection %s to a result', async (code, expectedResult) => {
  openCamera.mockRejectedValue({ code });

  expect(await mediaPicker.captureWithCamera('photo')).toEqual(expectedResult);
});

it('rejects when the selection is unreadable', async () => {
  openPicker.mockRejectedValue({ code: 'E_CANNOT_PROCESS_VIDEO' });

  await expect(mediaPicker.pickFromLibrary(1)).rejects.toEqual({ code: 'E_CANNOT_PROCESS_VIDEO' });
});

describeOnPlatform('ios', () => {
  it('deletes the original of a recorded video', async () => {
    const deleteTemporaryFile = jest.spyOn(fileStore, 'deleteTemporaryFile').mockResolvedValue();
    openCamera.mockResolvedValue({ ...VIDEO, sourceURL: 'file:///tmp/capture.mov' });

    await mediaPicker.captureWithCamera('video');

    expect(deleteTemporaryFile).toHaveBeenCalledWith('file:///tmp/capture.mov');
  });

  it('does not encode the URI of a video twice', async () => {
    const item = await pickItem({ ...VIDEO, path: 'file:///My%20Mac/b.mp4' });

    expect(item?.uri).toBe('file:///My%20Mac/b.mp4');
  });
});

describeOnPlatform('android', () => {
  it('encodes the raw path of a video', async () => {
    const item = await pickItem({ ...VIDEO, path: 'file:///sdcard/100% [best] #1.mp4' });

    expect(item?.uri).toBe('file:///sdcard/100%25%20%5Bbest%5D%20%231.mp4');
  });
});
