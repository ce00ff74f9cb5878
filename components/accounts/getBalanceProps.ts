import type { GroupedRowProps } from '@/components/ui/GroupedRow';
import type { AccountStat } from '@/lib/domain/calculateAccountHistory';

type BalanceProps = Pick<GroupedRowProps, 'value' | 'detail' | 'detailColor'>;

/** Returns the value column of a row: the balance above its change. */
export function getBalanceProps({ amount, change, isCarried }: AccountStat): BalanceProps {
  const value = { amount, isExact: true };
  if (isCarried) return { value, detail: 'carried over', detailColor: 'warning' };
  if (change === null) return { value, detail: 'first balance' };
  if (change === 0) return { value, detail: 'unchanged' };
  const spokenPrefix = { text: '', spoken: 'a change of ' };
  return { value, detail: [spokenPrefix, { amount: change, isExact: true, isSigned: true }] };
}
