import { useWindowDimensions } from 'react-native';

/** The size of the screen for which the widths were designed. */
const REFERENCE_WINDOW = { width: 390, height: 844 };
const MAX_SCALE = 1.1;

/** Scales `referenceWidth` with the window, so the text below an envelope fits small phones too. */
export function useEnvelopeWidth(referenceWidth: number): number {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(width / REFERENCE_WINDOW.width, height / REFERENCE_WINDOW.height);
  return Math.round(referenceWidth * Math.min(scale, MAX_SCALE));
}
