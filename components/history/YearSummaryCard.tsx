import type { ReactElement } from 'react';

import { CardHeadline } from '@/components/ui/CardHeadline';
import { FigureColumns } from '@/components/ui/FigureColumns';
import { getChangeColor } from '@/components/ui/getChangeColor';
import { Divider, Surface } from '@/components/ui/Surface';
import type { ColorName } from '@/constants/colors';
import type { YearSummary } from '@/lib/domain/listHistoryYears';
import { createMonth, MONTHS_PER_YEAR } from '@/lib/domain/month';
import type { Cents } from '@/lib/domain/schema';
import { formatMonth } from '@/lib/format/formatMonth';

/** The cents are shown, so that both the parts and the months below sum to the displayed change. */
const AMOUNT_OPTIONS = { isExact: true, isSigned: true };

type ChangePart = { label: string; amount: Cents; valueColor: ColorName };

export function YearSummaryCard({ year, summary }: { year: number; summary: YearSummary }): ReactElement {
  const startsAtYearEnd = summary.baseMonth === createMonth(year - 1, MONTHS_PER_YEAR);
  return (
    <Surface>
      <CardHeadline
        label={startsAtYearEnd ? 'Change in net worth' : `Change since ${formatMonth(summary.baseMonth)}`}
        value={{ amount: summary.change, ...AMOUNT_OPTIONS }}
        variant="largeAmount"
      />
      <Divider />
      <FigureColumns
        figures={listChangeParts(summary).map(({ amount, ...figure }) => ({
          ...figure,
          value: { amount, ...AMOUNT_OPTIONS },
        }))}
      />
    </Surface>
  );
}

function listChangeParts({ saving, marketEffect, goalEffect, openingBalance }: YearSummary): ChangePart[] {
  const adjustments: ChangePart[] = [
    { label: 'Price effect', amount: marketEffect, valueColor: 'marketEffect' },
    { label: 'Goals spent', amount: goalEffect, valueColor: 'redeemedSpend' },
    { label: 'Newly tracked', amount: openingBalance, valueColor: 'textSecondary' },
  ];
  return [
    { label: 'Saved', amount: saving, valueColor: getChangeColor(saving) },
    ...adjustments.filter(({ amount }) => amount !== 0),
  ];
}
