import type { ReactElement } from 'react';

import { DetailRow } from '@/components/ui/DetailRow';
import { Footnote } from '@/components/ui/Footnote';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useAppSelector } from '@/hooks/useStore';
import { MIN_INCOME_COUNT, type IncomePercentage } from '@/lib/domain/calculateIncomePercentage';
import type { SavingsRate } from '@/lib/domain/fitSavingsRate';
import { describeRange, describeRateRange } from '@/lib/format/describeRange';
import { formatPercentage } from '@/lib/format/formatPercentage';
import type { Phrase } from '@/lib/format/phrase';
import { selectIncomePercentage } from '@/lib/store/selectors';

export function FitDetails({ savingsRate }: { savingsRate: SavingsRate }): ReactElement {
  const incomePercentage = useAppSelector(selectIncomePercentage);
  return (
    <>
      <SectionHeading title="The calculation" />
      <RowGroup>
        <DetailRow label="Best fit" value={[{ amount: savingsRate.rate }, ' a month']} />
        <DetailRow label="90% range" value={describeRateRange(savingsRate)} />
        <DetailRow label="Months used" value={String(savingsRate.entryCount)} />
        {incomePercentage && (
          <DetailRow label="Of take-home pay" value={describeIncomePercentage(incomePercentage)} />
        )}
      </RowGroup>
      {!incomePercentage && (
        <Footnote
          phrase={`Enter take-home pay for ${MIN_INCOME_COUNT} months to see your rate as a share of it.`}
        />
      )}
    </>
  );
}

function describeIncomePercentage({ percentage, lowerBound, upperBound }: IncomePercentage): Phrase {
  const range = describeRange(formatPercentage(lowerBound), formatPercentage(upperBound));
  return [
    formatPercentage(percentage),
    { text: ' (', spoken: ', likely ' },
    range,
    { text: ')', spoken: '' },
  ];
}
