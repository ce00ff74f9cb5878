import { pairs } from 'd3-array';

import type { AmountsByMonth, Series } from '@/lib/csv/series/series';
import { hasMarketValue } from '@/lib/domain/account';
import { negateAmount } from '@/lib/domain/cents';
import type { Cents, Ledger, Month } from '@/lib/domain/schema';

import { listAccountChoices, type ImportPlan, type SeriesChoice } from './importPlan';
import { listMergedMonths } from './ledgerOverlap';

export type Sale = { series: Series; month: Month; lastValue: Cents };

/** Returns the sales whose proceeds are unknown: each investment or property that ends at 0 or was closed. */
export function listSales(ledger: Ledger, plan: ImportPlan): Sale[] {
  const pricedChoices = listAccountChoices(plan.choices).filter(({ kind }) => hasMarketValue(kind));
  return pricedChoices.flatMap((choice) => {
    const sale = findSale(ledger, plan, choice);
    return sale && !isRecorded(ledger, plan, choice, sale.month) ? [sale] : [];
  });
}

/** Returns the choices with a paid-in amount for each value that moves from or to 0: a purchase or a sale. */
export function addTrades(ledger: Ledger, plan: ImportPlan): SeriesChoice[] {
  const sales = listSales(ledger, plan);
  return plan.choices.map((choice) => {
    if (!hasMarketValue(choice.kind)) return choice;
    const amounts: AmountsByMonth = { ...choice.series.amounts };
    const paidIn: AmountsByMonth = { ...choice.series.paidIn };
    for (const [[, previousAmount], [month, amount]] of pairs(Object.entries(amounts))) {
      const isTrade = previousAmount === 0 || amount === 0;
      if (isTrade && !isRecorded(ledger, plan, choice, month)) paidIn[month] = amount - previousAmount;
    }
    const sale = sales.find(({ series }) => series === choice.series);
    if (sale) {
      amounts[sale.month] = 0;
      paidIn[sale.month] = negateAmount(choice.proceeds ?? sale.lastValue);
    }
    return { ...choice, series: { ...choice.series, amounts, paidIn } };
  });
}

function findSale(ledger: Ledger, { choices }: ImportPlan, choice: SeriesChoice): Sale | null {
  const { amounts } = choice.series;
  const months = Object.keys(amounts);
  const lastMonth = months.filter((month) => amounts[month] !== 0).at(-1);
  if (!lastMonth) return null;

  const isLater = (month: Month): boolean => month > lastMonth;
  const month =
    months.find(isLater) ?? (choice.isClosed ? listMergedMonths(ledger, choices).find(isLater) : null);
  return month ? { series: choice.series, month, lastValue: Number(amounts[lastMonth]) } : null;
}

/** Returns true if the balance export or the ledger already has this balance with its paid-in amount. */
function isRecorded(
  { entries }: Ledger,
  { file }: ImportPlan,
  { series, accountId }: SeriesChoice,
  month: Month,
): boolean {
  if (!(month in series.amounts)) return false;
  if (file.exportFormat === 'balances') return true;
  const storedBalance = entries.find((entry) => entry.month === month)?.balances[accountId ?? ''];
  return storedBalance?.amount === series.amounts[month];
}
