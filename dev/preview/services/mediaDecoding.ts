/** Resolves when the first frame can be drawn. */
export function loadVideo(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    // At loadeddata a detached element has not presented a frame yet. After a seek it has.
    video.onloadeddata = () => (video.currentTime = 0.001);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`Video decoding failed: ${video.error?.message}`));
    Object.assign(video, { muted: true, preload: 'auto', src: uri });
  });
}

export async function convertToJpeg(source: ImageBitmapSource): Promise<Blob> {
  const bitmap = await createImageBitmap(source);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}
