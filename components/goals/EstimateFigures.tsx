import type { ReactElement } from 'react';

import { FigureColumns } from '@/components/ui/FigureColumns';
import type { Month } from '@/lib/domain/schema';
import type { GoalEstimate } from '@/lib/domain/summarizeGoal';
import { formatMonth, formatShortMonth } from '@/lib/format/formatMonth';
import type { Phrase } from '@/lib/format/phrase';

export function EstimateFigures({ estimate }: { estimate: GoalEstimate }): ReactElement {
  const { earliestMonth, month, latestMonth } = estimate;
  return (
    <FigureColumns
      figures={[
        { label: 'Earliest', value: describeMonth(earliestMonth) },
        { label: 'Estimated', value: describeMonth(month), valueColor: 'accent' },
        { label: 'Latest', value: latestMonth ? describeMonth(latestMonth) : 'Open' },
      ]}
    />
  );
}

function describeMonth(month: Month): Phrase {
  return { text: formatShortMonth(month), spoken: formatMonth(month) };
}
