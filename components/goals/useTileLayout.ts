import { useWindowDimensions } from 'react-native';

import { GUTTER, MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { CHARACTER_WIDTH_RATIO, TEXT_VARIANTS } from '@/constants/typography';
import { useFormatter } from '@/hooks/useFormatter';
import type { GoalSummary } from '@/lib/domain/summarizeGoal';

export const TILE_GAP = SPACING.md;
export const TILE_PADDING = 14;
const MIN_TEXT_WIDTH = 104;

type TileLayout = { columnCount: number; tileWidth: number; rowWidth: number };

/** Returns two columns if the longest amount in `summaries` stays readable in half the width, otherwise one. */
export function useTileLayout(summaries: GoalSummary[]): TileLayout {
  const { formatAmount } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const characterCounts = summaries
    .flatMap(({ goal, savedAmount }) => [goal.target, savedAmount])
    .map((amount) => formatAmount(amount, { isExact: true }).length);
  const characterWidth = TEXT_VARIANTS.rowAmount.fontSize * CHARACTER_WIDTH_RATIO;
  const textWidth = Math.max(MIN_TEXT_WIDTH, Math.max(...characterCounts) * characterWidth) * fontScale;

  const rowWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * GUTTER;
  const halfWidth = (rowWidth - TILE_GAP) / 2;
  return textWidth + 2 * TILE_PADDING <= halfWidth
    ? { columnCount: 2, tileWidth: halfWidth, rowWidth }
    : { columnCount: 1, tileWidth: rowWidth, rowWidth };
}
