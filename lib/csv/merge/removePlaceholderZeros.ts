import { filterAmounts } from '@/lib/csv/series/series';
import type { Month } from '@/lib/domain/schema';

import { listAccountChoices, listChoiceMonths, type SeriesChoice } from './importPlan';

/**
 * Removes the zeros that a spreadsheet shows for empty cells: those before an account's first amount, and those
 * of several accounts at once in the last month. A card keeps its zeros, which are ordinary balances.
 */
export function removePlaceholderZeros(choices: SeriesChoice[]): SeriesChoice[] {
  const accountChoices = listAccountChoices(choices).filter(({ kind }) => kind !== 'credit_card');
  const lastMonth = String(listChoiceMonths(accountChoices).at(-1));
  const emptiedChoices = accountChoices.filter((choice) => fallsToZero(choice, lastMonth));

  return choices.map((choice) => {
    const { series } = choice;
    const firstMonth = Object.keys(series.amounts).find((month) => series.amounts[month] !== 0);
    if (!firstMonth || !accountChoices.includes(choice)) return choice;

    const amounts = filterAmounts(series.amounts, (month) => month >= firstMonth);
    if (emptiedChoices.length > 1 && emptiedChoices.includes(choice)) delete amounts[lastMonth];
    return { ...choice, series: { ...series, amounts } };
  });
}

function fallsToZero({ series: { amounts } }: SeriesChoice, lastMonth: Month): boolean {
  const previousAmount = Object.values(amounts).at(-2) ?? 0;
  return amounts[lastMonth] === 0 && previousAmount !== 0;
}
