import { useWindowDimensions } from 'react-native';

/** The size of the screen for which the widths were designed. */
const REFERENCE_WINDOW = { width: 390, height: 844 };
const MIN_SCALE = 0.6;
const MAX_SCALE = 1.1;

/** Scales `referenceWidth` so that the text below an envelope fits small phones and large text. */
export function useEnvelopeWidth(referenceWidth: number): number {
  const { width, height, fontScale } = useWindowDimensions();
  const scale = Math.min(
    width / REFERENCE_WINDOW.width,
    height / fontScale / REFERENCE_WINDOW.height,
  );
  return Math.round(referenceWidth * Math.max(MIN_SCALE, Math.min(scale, MAX_SCALE)));
}
