import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { FileStore } from '../../../services/files';
import { useServices } from '../../../services/ServicesContext';
import { getDownloadName } from './fileNames';
import type { MediaItem, MediaUrls } from './mediaSource';

function getRequiredUrl({ url }: MediaUrls): string {
  if (url === null) throw new Error('url must not be null for a shared attachment');
  return url;
}

/** The download does not report its status code, so any first failure triggers a renewal. */
async function getLocalUri(files: FileStore, item: MediaItem): Promise<string> {
  const { renewUrls } = item;
  if (!/^https?:/.test(getRequiredUrl(item))) return getRequiredUrl(item);
  const downloadFile = (urls: MediaUrls): Promise<string> =>
    files.downloadToCache(getRequiredUrl(urls), getDownloadName(item));
  if (!renewUrls) return downloadFile(item);
  return downloadFile(item).catch(async () => downloadFile(await renewUrls()));
}

/** Downloads a remote item, then presents the system sheet that opens, saves or sends it. */
export function useShareMedia(): UseMutationResult<void, Error, MediaItem> {
  const { files, sharing } = useServices();
  return useMutation({
    mutationFn: async (item) => sharing.shareFile(await getLocalUri(files, item), item.mimeType),
  });
}
