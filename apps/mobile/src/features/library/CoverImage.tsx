import type { Capsule } from '@capsule/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getThumbnailSource } from '../attachments/media/mediaSource';
import { useRenewCover } from './libraryQueries';

const FADE_DURATION_MS = 180;

interface CoverImageProps {
  capsuleId: string;
  cover: NonNullable<Capsule['cover']>;
}

/** Fills its parent. It is transparent until the image has loaded. */
export function CoverImage({ capsuleId, cover }: CoverImageProps): ReactElement {
  const renewCover = useRenewCover(capsuleId);
  return (
    <Image
      testID="cover-image"
      source={getThumbnailSource(cover.attachmentId, cover.thumbnailUrl)}
      recyclingKey={cover.attachmentId}
      cachePolicy="memory-disk"
      contentFit="cover"
      transition={FADE_DURATION_MS}
      onError={renewCover}
      style={StyleSheet.absoluteFill}
    />
  );
}
