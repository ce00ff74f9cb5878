import { sum } from 'd3-array';

import { toSignedAmount } from './account';
import { calculateAccountHistory, type AccountStat } from './calculateAccountHistory';
import { accountKindSchema, type Account, type AccountKind, type Cents, type MonthEntry } from './schema';

/** `latestStat` is undefined until the account has a balance. */
export type AccountSummary = { account: Account; latestStat: AccountStat | undefined };
export type KindShare = { kind: AccountKind; percentage: number };

export type AccountsOverview = {
  summaries: AccountSummary[];
  /** `assetTotal - liabilityTotal` is the latest net worth. An overdraft is a liability, a card's credit an asset. */
  assetTotal: Cents;
  liabilityTotal: Cents;
  /** The kinds that contribute to `assetTotal`. */
  kindShares: KindShare[];
};

export function summarizeAccounts(accounts: Account[], entries: MonthEntry[]): AccountsOverview {
  const summaries = accounts.map((account) => ({
    account,
    latestStat: calculateAccountHistory(account, entries).at(-1),
  }));
  const positions = summaries.map(({ account: { kind }, latestStat }) => {
    const isCounted = latestStat !== undefined && latestStat.month === entries.at(-1)?.month;
    const signedAmount = isCounted ? toSignedAmount(kind, latestStat.amount) : 0;
    return { kind, asset: Math.max(signedAmount, 0), liability: Math.max(-signedAmount, 0) };
  });

  const assetTotal = sum(positions, (position) => position.asset);
  const liabilityTotal = sum(positions, (position) => position.liability);
  const kindShares = accountKindSchema.options.flatMap((kind) => {
    const kindTotal = sum(positions, (position) => (position.kind === kind ? position.asset : 0));
    return kindTotal > 0 ? [{ kind, percentage: (100 * kindTotal) / assetTotal }] : [];
  });
  return { summaries, assetTotal, liabilityTotal, kindShares };
}
