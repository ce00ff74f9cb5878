import type { Ledger } from '@/lib/domain/schema';
import { formatCount } from '@/lib/format/formatCount';
import { formatMonth } from '@/lib/format/formatMonth';

/** Returns, for example, `['17 months', '6 accounts', '4 goals']`. */
export function listRecordCounts({ entries, accounts, goals }: Ledger): string[] {
  return [
    formatCount(entries.length, 'month'),
    formatCount(accounts.length, 'account'),
    formatCount(goals.length, 'goal'),
  ];
}

/** Returns, for example, `17 months, 6 accounts, 4 goals`. */
export function describeRecords(ledger: Ledger): string {
  return listRecordCounts(ledger).join(', ');
}

/** Returns, for example, `July 2025 to December 2026`. */
export function describeRecordedPeriod({ entries }: Ledger): string {
  const firstEntry = entries.at(0);
  const lastEntry = entries.at(-1);
  if (!firstEntry || !lastEntry) return 'No month recorded yet';
  if (firstEntry === lastEntry) return formatMonth(firstEntry.month);
  return `${formatMonth(firstEntry.month)} to ${formatMonth(lastEntry.month)}`;
}

/** Names the months of `deviceLedger` that `backupLedger` lacks, or returns null if there are none. */
export function describeMissingMonths(deviceLedger: Ledger, backupLedger: Ledger): string | null {
  const backupMonths = new Set(backupLedger.entries.map((entry) => entry.month));
  const missingEntries = deviceLedger.entries.filter((entry) => !backupMonths.has(entry.month));
  const latestEntry = missingEntries.at(-1);
  if (!latestEntry) return null;
  const latestMonth = formatMonth(latestEntry.month);
  if (missingEntries.length === 1) return `${latestMonth} is not in the backup and will be removed.`;
  const earlierMonths = formatCount(missingEntries.length - 1, 'earlier month');
  return `${latestMonth} and ${earlierMonths} are not in the backup and will be removed.`;
}
