import { useWindowDimensions } from 'react-native';

const MIN_WINDOW_WIDTH = 360;

/** The badge only repeats a row's title, so a narrow window or large text leaves its width to the amounts. */
export function useHasMonthBadge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= MIN_WINDOW_WIDTH * fontScale;
}
