import { listStoredBalances } from '@/lib/domain/calculateAccountHistory';
import { hasOnlyAccount } from '@/lib/domain/deleteAccount';
import type { Account, MonthEntry } from '@/lib/domain/schema';
import { formatCount } from '@/lib/format/formatCount';
import { formatList } from '@/lib/format/formatList';
import { formatMonth } from '@/lib/format/formatMonth';

/** Names everything that deleting `account` removes. */
export function describeDeletion(account: Account, entries: MonthEntry[]): string {
  const monthNames = listStoredBalances(account, entries).map(({ month }) => formatMonth(month));
  if (monthNames.length === 0) return 'It has no balances, so your figures stay the same.';

  const balancesText =
    monthNames.length === 1
      ? `its balance for ${monthNames[0]}`
      : `its ${monthNames.length} balances from ${monthNames[0]} to ${monthNames.at(-1)}`;
  const message = `This removes ${balancesText} for good, and recalculates your net worth and savings rate.`;

  const emptiedMonthNames = entries
    .filter((entry) => hasOnlyAccount(entry, account.id))
    .map(({ month }) => formatMonth(month));
  if (emptiedMonthNames.length === 0) return message;
  return `${message} It also removes ${formatCount(emptiedMonthNames.length, 'month')} with no other balance, including pay and notes: ${formatList(emptiedMonthNames)}.`;
}
