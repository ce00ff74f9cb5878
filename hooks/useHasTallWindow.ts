import { useWindowDimensions } from 'react-native';

const MIN_WINDOW_HEIGHT = 720;

/** Returns whether a title, a sentence, a summary card and a button fit the window without scrolling. */
export function useHasTallWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height >= MIN_WINDOW_HEIGHT * fontScale;
}
