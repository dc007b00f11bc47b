import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getFullSizeSource, getThumbnailSource, type MediaItem } from './mediaSource';

const FADE_DURATION_MS = 180;

interface RenewableImageProps {
  item: MediaItem;
  variant: 'thumbnail' | 'fullSize';
  contentFit?: ImageContentFit;
  /** Called when the image fails even with a renewed URL. Remount the component to retry. */
  onFailure?: () => void;
}

/** Fills its parent. Keeps the URL that it mounted with until loading that URL fails. */
export function RenewableImage({
  item,
  variant,
  contentFit = 'cover',
  onFailure,
}: RenewableImageProps): ReactElement | null {
  const [request, setRequest] = useState({
    url: item.url,
    thumbnailUrl: item.thumbnailUrl,
    isRenewed: false,
  });
  const url = variant === 'thumbnail' ? request.thumbnailUrl : request.url;
  const getSource = variant === 'thumbnail' ? getThumbnailSource : getFullSizeSource;

  function handleError(): void {
    if (request.isRenewed || !item.renewUrls) {
      onFailure?.();
      return;
    }
    item.renewUrls().then(
      (urls) => setRequest({ ...urls, isRenewed: true }),
      () => onFailure?.(),
    );
  }

  if (url === null) return null;
  return (
    <Image
      // The server can return an identical URL, which alone would not trigger a second request.
      key={String(request.isRenewed)}
      testID={`${variant}-image`}
      source={getSource(item.id, url)}
      // A draft's picture must not remain in the disk cache after the capsule is sealed.
      cachePolicy={item.renewUrls ? 'memory-disk' : 'memory'}
      contentFit={contentFit}
      transition={FADE_DURATION_MS}
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}
