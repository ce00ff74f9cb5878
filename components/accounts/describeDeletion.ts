import { toSignedAmount } from '@/lib/domain/account';
import { findTotalEndMonth } from '@/lib/domain/accountBounds';
import { calculateAccountHistory, listStoredBalances } from '@/lib/domain/calculateAccountHistory';
import { hasOnlyAccount } from '@/lib/domain/deleteAccount';
import type { Account, Ledger, Month } from '@/lib/domain/schema';
import { formatList } from '@/lib/format/formatList';
import { formatMonth } from '@/lib/format/formatMonth';
import { joinPhrases, type Phrase } from '@/lib/format/phrase';

/** Names everything that deleting `account` removes, and what that does to saving. */
export function describeDeletion(account: Account, ledger: Ledger): Phrase {
  const monthNames = listStoredBalances(account, ledger.entries).map(({ month }) => formatMonth(month));
  if (monthNames.length === 0) return 'It has no balances, so your figures stay the same.';

  const balancesText =
    monthNames.length === 1
      ? `its balance for ${monthNames[0]}`
      : `its ${monthNames.length} balances from ${monthNames[0]} to ${monthNames.at(-1)}`;
  const emptiedMonths = ledger.entries
    .filter((entry) => hasOnlyAccount(entry, account.id))
    .map(({ month }) => month);
  const emptiedText =
    emptiedMonths.length > 1 && emptiedMonths.length === monthNames.length
      ? `those ${emptiedMonths.length} months`
      : formatList(emptiedMonths.map(formatMonth));
  return joinPhrases(
    [
      `This removes ${balancesText} for good, and recalculates your net worth and savings rate.`,
      emptiedMonths.length > 0 &&
        `With no other balance left, it also removes ${emptiedText}, including pay and notes.`,
      !account.isPreexisting && describeSavingEffect(account, ledger, emptiedMonths),
    ],
    ' ',
  );
}

/** The first balance of an account that is not preexisting offsets a total or a transfer, which both remain. */
function describeSavingEffect(
  account: Account,
  { accounts, entries }: Ledger,
  emptiedMonths: Month[],
): Phrase | null {
  const isKept = ({ month }: { month: Month }): boolean => !emptiedMonths.includes(month);
  const firstStat = calculateAccountHistory(account, entries).find(isKept);
  if (!firstStat?.amount || firstStat.month === entries.find(isKept)?.month) return null;

  const { month, amount } = firstStat;
  const effect = toSignedAmount(account.kind, amount) > 0 ? 'spent' : 'saved';
  return [
    month === findTotalEndMonth(accounts)
      ? 'Your earlier totals include it, so its '
      : 'It was added as new, so its ',
    { amount: Math.abs(amount) },
    ` will count as ${effect} in ${formatMonth(month)}.`,
  ];
}
