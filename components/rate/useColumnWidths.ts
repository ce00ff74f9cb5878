import { sum } from 'd3-array';
import { useWindowDimensions } from 'react-native';

import { SPACING } from '@/constants/layout';
import { CHARACTER_WIDTH_RATIO, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useFormatter } from '@/hooks/useFormatter';

import { formatCell, TABLE_COLUMNS, type TableRow } from './tableRows';

/** `amounts` has the order of `TABLE_COLUMNS`. */
export type ColumnWidths = { month: number; amounts: number[] };

/** Returns the minimum width of each column for `rows`, or null if the columns do not fit side by side. */
export function useColumnWidths(rows: TableRow[]): ColumnWidths | null {
  const formatter = useFormatter();
  const cardWidth = useCardWidth();
  const { fontScale } = useWindowDimensions();

  function estimateWidth(texts: string[], variant: TextVariant): number {
    const characterCount = Math.max(...texts.map((text) => text.length));
    return characterCount * TEXT_VARIANTS[variant].fontSize * CHARACTER_WIDTH_RATIO * fontScale + SPACING.xs;
  }

  const month = estimateWidth(['YYYY'], 'label');
  const amounts = TABLE_COLUMNS.map((column) => {
    const cells = rows.map((row) => formatCell(row, column, formatter));
    const headerWidth = estimateWidth(column.label.split(' '), 'caption');
    return Math.max(headerWidth, estimateWidth(cells, 'smallAmount'));
  });
  return month + sum(amounts) <= cardWidth ? { month, amounts } : null;
}
