import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import { withTimeout } from './withTimeout';

const LOAD_TIMEOUT_MS = 10_000;
const MAX_POSTER_DIMENSION_PIXELS = 1280;
const POSTER_QUALITY = 0.8;

/** iOS generates no thumbnails until the player has loaded its source. */
function loadVideo(player: VideoPlayer, videoUri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error('videoUri failed to load', { cause: error }));
    });
    player.replaceAsync(videoUri).catch(reject);
  });
}

async function extractFirstFrame(videoUri: string): Promise<VideoThumbnail> {
  const player = createVideoPlayer(null);
  try {
    await withTimeout(loadVideo(player, videoUri), LOAD_TIMEOUT_MS);
    const [frame] = await player.generateThumbnailsAsync([0], {
      maxWidth: MAX_POSTER_DIMENSION_PIXELS,
      maxHeight: MAX_POSTER_DIMENSION_PIXELS,
    });
    if (!frame) throw new Error('videoUri has no frame at time 0');
    return frame;
  } finally {
    // A player holds one of the device's few hardware decoders.
    player.release();
  }
}

export async function createVideoPoster(videoUri: string): Promise<string> {
  const frame = await extractFirstFrame(videoUri);
  const image = await ImageManipulator.manipulate(frame).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: POSTER_QUALITY });
  return uri;
}
