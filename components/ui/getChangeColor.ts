import type { ColorName } from '@/constants/colors';

/** A decrease is neutral, never red: the app does not judge. */
export function getChangeColor(change: number): ColorName {
  return change > 0 ? 'accent' : 'textSecondary';
}
