import { createVideoPlayer } from 'expo-video';

import { createVideoPoster } from '../../src/device/videoPoster';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (frame: { name: string }) => ({
      renderAsync: async () => ({
        saveAsync: async ({ format }: { format: string }) => ({
          uri: `file:///cache/${frame.name}.${format}`,
        }),
      }),
    }),
  },
}));

/** Like the iOS player, it returns no thumbnails before its source has loaded. */
function installPlayer(finalStatus: 'readyToPlay' | 'error') {
  let status = 'idle';
  let statusListener = (_event: { status: string }) => {};
  const player = {
    addListener: (_name: string, listener: typeof statusListener) => (statusListener = listener),
    async replaceAsync() {
      setImmediate(() => {
        status = finalStatus;
        statusListener({ status });
      });
    },
    generateThumbnailsAsync: async () => (status === 'readyToPlay' ? [{ name: 'frame' }] : []),
    release: jest.fn(),
  };
  (createVideoPlayer as jest.Mock).mockReturnValue(player);
  return player;
}

it('saves the first frame as a JPEG once the video has loaded', async () => {
  installPlayer('readyToPlay');

  expect(await createVideoPoster('file:///a.mp4')).toBe('file:///cache/frame.jpeg');
});

it('rejects when the video fails to load', async () => {
  installPlayer('error');

  await expect(createVideoPoster('file:///a.mp4')).rejects.toThrow('videoUri failed to load');
});

it.each(['readyToPlay', 'error'] as const)('releases the player after %s', async (status) => {
  const player = installPlayer(status);

  await Promise.allSettled([createVideoPoster('file:///a.mp4')]);

  expect(player.release).toHaveBeenCalledTimes(1);
});
