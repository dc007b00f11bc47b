import type { ViewStyle } from 'react-native';

import { ENVELOPE, OPEN_HEADROOM, SEAL } from './envelopeGeometry';

const MIN_DETAILED_WIDTH = 100;

export function isThumbnailWidth(width: number): boolean {
  return width < MIN_DETAILED_WIDTH;
}

/** Returns the size in points of one view box unit. */
export function getUnitSize(width: number): number {
  return width / ENVELOPE.width;
}

export function getHeadroom(width: number): number {
  return OPEN_HEADROOM * getUnitSize(width);
}

/**
 * Returns the size and drop shadow of the envelope's body. The shadow is a `boxShadow` because SVG
 * filters are rasterized on the CPU on iOS and Android.
 */
export function getFrameStyle(width: number): ViewStyle {
  const unit = getUnitSize(width);
  return {
    width,
    height: ENVELOPE.height * unit,
    borderRadius: ENVELOPE.cornerRadius * unit,
    boxShadow: isThumbnailWidth(width)
      ? '0 1px 3px rgba(40, 24, 12, 0.2)'
      : `0 ${16 * unit}px ${34 * unit}px rgba(40, 24, 12, 0.18), 0 1px 3px rgba(40, 24, 12, 0.12)`,
  };
}

export function getGlowStyle(width: number): ViewStyle {
  const unit = getUnitSize(width);
  return {
    ...getFrameStyle(width),
    position: 'absolute',
    boxShadow: `0 0 ${60 * unit}px ${14 * unit}px rgba(255, 194, 92, 0.5)`,
  };
}

export interface SealFrame {
  position: 'absolute';
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Returns the square that the seal and its ring occupy, relative to the envelope's body. */
export function getSealFrame(width: number): SealFrame {
  const unit = getUnitSize(width);
  const radius = isThumbnailWidth(width) ? SEAL.thumbnailRadius : SEAL.radius;
  const size = (SEAL.boxSize * unit * radius) / SEAL.radius;
  return {
    position: 'absolute',
    left: (width - size) / 2,
    top: SEAL.centerY * unit - size / 2,
    width: size,
    height: size,
  };
}
