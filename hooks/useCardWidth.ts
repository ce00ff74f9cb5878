import { useWindowDimensions } from 'react-native';

import { GUTTER, MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';

/** Returns the width inside the padding of a full-width card, without waiting for a layout pass. */
export function useCardWidth(): number {
  const { width } = useWindowDimensions();
  const borderWidth = 1;
  return Math.min(width, MAX_CONTENT_WIDTH) - 2 * (GUTTER + SPACING.lg + borderWidth);
}
