import { sum } from 'd3-array';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { readAmount } from '@/components/entry/amountInput';
import { TotalBar } from '@/components/entry/TotalBar';
import { FigureColumns, type Figure } from '@/components/ui/FigureColumns';
import { getChangeColor } from '@/components/ui/getChangeColor';
import { Surface } from '@/components/ui/Surface';
import type { PressHandler } from '@/components/ui/TouchTarget';
import { useFormatter } from '@/hooks/useFormatter';
import { toSignedAmount } from '@/lib/domain/account';
import type { DatedAmount } from '@/lib/domain/getEntryContext';
import type { Cents, Month } from '@/lib/domain/schema';
import { formatShortMonth } from '@/lib/format/formatMonth';

import type { ConvertForm } from './convertSchema';

type ConvertFooterProps = { form: ConvertForm; oldTotal?: DatedAmount; onSave: PressHandler };

export function ConvertFooter({ form, oldTotal, onSave }: ConvertFooterProps): ReactElement {
  const label = oldTotal ? ['New sum · was ', { amount: oldTotal.amount, isExact: true }] : 'Net worth';
  return <TotalBar label={label} amount={useTypedSums(form).netWorth} onSave={onSave} />;
}

type TotalComparisonProps = { form: ConvertForm; oldTotal: DatedAmount; month: Month; isTotalKept: boolean };

/** The sum of the typed balances beside the total that they replace. */
export function TotalComparison({ form, oldTotal, month, isTotalKept }: TotalComparisonProps): ReactElement {
  const { netWorth, outsideSum } = useTypedSums(form);
  const openingBalance = isTotalKept ? outsideSum : 0;
  const difference = netWorth - openingBalance - oldTotal.amount;

  const figures: Figure[] = [
    {
      label: 'Old total',
      value: { amount: oldTotal.amount, isExact: true },
      detail: formatShortMonth(oldTotal.month),
    },
    { label: 'New sum', value: { amount: netWorth, isExact: true }, detail: formatShortMonth(month) },
  ];
  if (openingBalance !== 0)
    figures.push({ label: 'Newly tracked', value: { amount: openingBalance, isExact: true } });
  figures.push({
    label: 'Difference',
    value: { amount: difference, isExact: true, isSigned: true },
    valueColor: getChangeColor(difference),
  });
  return (
    <Surface>
      <FigureColumns figures={figures} />
    </Surface>
  );
}

/** Returns the signed sum of all typed balances, and of those that were outside the total. */
function useTypedSums({ control }: ConvertForm): { netWorth: Cents; outsideSum: Cents } {
  const { decimalSeparator } = useFormatter();
  const rows = useWatch({ control, name: 'accounts' }).map(({ kind, balance, isOutsideTotal }) => ({
    amount: toSignedAmount(kind, readAmount(balance, kind, decimalSeparator) ?? 0),
    isOutsideTotal,
  }));
  return {
    netWorth: sum(rows, ({ amount }) => amount),
    outsideSum: sum(rows, ({ amount, isOutsideTotal }) => (isOutsideTotal ? amount : 0)),
  };
}
