import type { ColorName } from '@/constants/colors';
import type { MonthStat } from '@/lib/domain/calculateMonthStats';
import { negateAmount } from '@/lib/domain/cents';
import { calculateChangeBreakdown, roundChangeBreakdown } from '@/lib/domain/changeBreakdown';
import type { Account, Cents, Month } from '@/lib/domain/schema';
import type { AmountFormatter } from '@/lib/format/amountFormatter';
import { describeGap } from '@/lib/format/describeGap';
import { formatList } from '@/lib/format/formatList';
import { formatMonth } from '@/lib/format/formatMonth';
import { formatPercentage } from '@/lib/format/formatPercentage';
import { joinPhrases, type Phrase } from '@/lib/format/phrase';

type ColumnKey = 'netWorth' | 'change' | 'marketEffect' | 'redeemedSpend' | 'adjustedSaving';

export type TableColumn = { key: ColumnKey; label: string; isSigned: boolean; color: ColorName };

export const TABLE_COLUMNS: TableColumn[] = [
  { key: 'netWorth', label: 'Net worth', isSigned: false, color: 'textSecondary' },
  { key: 'change', label: 'Change', isSigned: true, color: 'textSecondary' },
  { key: 'marketEffect', label: 'Price effect', isSigned: true, color: 'marketEffect' },
  { key: 'redeemedSpend', label: 'Goals spent', isSigned: false, color: 'redeemedSpend' },
  { key: 'adjustedSaving', label: 'Adjusted saving', isSigned: true, color: 'text' },
];

export type TableRow = {
  month: Month;
  /** Null is an empty cell. */
  amounts: Record<ColumnKey, Cents | null>;
  notes: Phrase[];
  incomeShare: Phrase | null;
};

export function createTableRow(stat: MonthStat, accounts: Account[]): TableRow {
  const rounded = roundChangeBreakdown(calculateChangeBreakdown([stat]));
  const isFirstEntry = stat.change === null;
  return {
    month: stat.month,
    amounts: {
      netWorth: stat.netWorth,
      change: isFirstEntry ? null : rounded.change,
      marketEffect: rounded.marketEffect || null,
      redeemedSpend: negateAmount(rounded.goalEffect) || null,
      adjustedSaving: isFirstEntry ? null : rounded.saving,
    },
    notes: listNotes(stat, rounded.openingBalance, accounts),
    incomeShare:
      stat.savedPctOfIncome === null
        ? null
        : [formatPercentage(stat.savedPctOfIncome), { text: ' of pay', spoken: ' of take-home pay' }],
  };
}

function listNotes(stat: MonthStat, openingBalance: Cents, accounts: Account[]): Phrase[] {
  const notes: Phrase[] = [];
  if (stat.change === null) notes.push('First month');
  if (stat.elapsedMonths > 1) notes.push(describeGap(stat));
  if (openingBalance !== 0) {
    notes.push([{ amount: openingBalance, isSigned: true }, ' newly tracked, not counted as saving']);
  }
  if (stat.emptyPaidInAccountIds.length > 0) {
    const names = accounts
      .filter(({ id }) => stat.emptyPaidInAccountIds.includes(id))
      .map(({ name }) => name);
    notes.push(`Paid in is empty for ${formatList(names)} and counts as zero`);
  }
  return notes;
}

export function formatCell(
  row: TableRow,
  { key, isSigned }: TableColumn,
  formatter: AmountFormatter,
): string {
  const amount = row.amounts[key];
  return amount === null ? '–' : formatter.formatNumber(amount, { isSigned });
}

/** Returns the sentence for screen readers, which omits empty cells. */
export function describeTableRow({ month, amounts, notes, incomeShare }: TableRow): Phrase {
  const cells = TABLE_COLUMNS.map(({ key, label, isSigned }) => {
    const amount = amounts[key];
    return amount !== null && [`${label.toLowerCase()} `, { amount, isSigned }];
  });
  return joinPhrases(
    [[`${formatMonth(month)}: `, joinPhrases([...cells, incomeShare], ', ')], ...notes],
    '. ',
  );
}
