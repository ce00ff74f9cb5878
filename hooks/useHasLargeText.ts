import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 260;

/** Returns whether the font scale leaves the window room for only one column of text. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_TWO_COLUMN_WIDTH * fontScale;
}
