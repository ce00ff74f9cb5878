import type { ReactElement } from 'react';

import { CardHeadline } from '@/components/ui/CardHeadline';
import { FigureColumns } from '@/components/ui/FigureColumns';
import { Divider, Surface } from '@/components/ui/Surface';
import type { RedemptionSummary } from '@/lib/domain/summarizeRedemptions';

import { RingHeadline } from './RingHeadline';

export function RedemptionCard({ summary }: { summary: RedemptionSummary }): ReactElement {
  const { savedTotal, redeemedTotal } = summary;
  const isWithinSaving = redeemedTotal <= savedTotal;
  const headlineProps = { label: 'Went into goals', value: { amount: redeemedTotal, isExact: true } };
  return (
    <Surface>
      {isWithinSaving ? (
        <RingHeadline
          {...headlineProps}
          detail="of what you put aside"
          percentage={(100 * redeemedTotal) / savedTotal}
          color="redeemedSpend"
        />
      ) : (
        <CardHeadline {...headlineProps} />
      )}
      <Divider />
      <FigureColumns
        figures={[
          { label: 'Put aside in all', value: { amount: savedTotal, isExact: true } },
          {
            label: isWithinSaving ? 'Left after goals' : 'From other money',
            value: { amount: Math.abs(Math.max(savedTotal, 0) - redeemedTotal), isExact: true },
          },
        ]}
      />
    </Surface>
  );
}
