import { useWindowDimensions } from 'react-native';

/** Below this layout width, rows stack their columns. A 390 pt phone reaches it at 135% text. */
export const MIN_ROW_LAYOUT_WIDTH = 290;

/** Returns the window's width divided by the font scale, which is the room that text has. */
export function useLayoutWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
