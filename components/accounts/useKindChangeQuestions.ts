import { useDialogs } from '@/components/ui/useDialogs';
import { useAppSelector } from '@/hooks/useStore';
import { isLiability } from '@/lib/domain/account';
import { analyzeKindChange, type ChangeAttribution, type KindChange } from '@/lib/domain/changeAccountKind';
import type { Account, AccountKind } from '@/lib/domain/schema';
import { formatCount } from '@/lib/format/formatCount';
import { joinPhrases, type Phrase } from '@/lib/format/phrase';
import { selectLedger } from '@/lib/store/selectors';

type KindChangeAnswer = { isConfirmed: boolean; attribution?: ChangeAttribution };

/** Returns a function that asks about each consequence of giving `account` another kind. */
export function useKindChangeQuestions(account: Account): (kind: AccountKind) => Promise<KindChangeAnswer> {
  const { entries } = useAppSelector(selectLedger);
  const { askQuestion, confirmAction } = useDialogs();

  return async (kind) => {
    const change = analyzeKindChange(account, kind, entries);
    if (change.isSideChanged || change.marketValueChange === 'removed') {
      const sideTitle = `Count it as money you ${isLiability(kind) ? 'owe' : 'have'}?`;
      const isConfirmed = await confirmAction({
        icon: 'swap-horizontal-outline',
        title: change.isSideChanged ? sideTitle : 'Stop tracking its price effect?',
        message: describeConsequences(change, kind),
        confirmLabel: 'Change kind',
        isDestructive: change.removedPaidInCount > 0,
      });
      if (!isConfirmed) return { isConfirmed };
    }
    if (change.marketValueChange !== 'added') return { isConfirmed: true };

    const attribution = await askQuestion<ChangeAttribution>({
      icon: 'trending-up-outline',
      title: 'What moved its balance so far?',
      message:
        'Money you paid in or took out stays in your savings rate. Price changes are left out of it. You can correct single months in History.',
      answers: [
        { value: 'paidIn', label: 'Money in and out' },
        { value: 'marketEffect', label: 'Price changes' },
      ],
    });
    return { isConfirmed: attribution !== undefined, attribution };
  };
}

function describeConsequences(change: KindChange, kind: AccountKind): Phrase {
  const sideText = change.areAmountsNegated
    ? 'Its balances lose their minus sign, so your net worth stays the same.'
    : `Its balances will be ${isLiability(kind) ? 'subtracted from' : 'added to'} your net worth, in earlier months too.`;
  return joinPhrases(
    [
      change.isSideChanged && sideText,
      change.removedPaidInCount > 0 &&
        `This removes ${formatCount(change.removedPaidInCount, 'paid-in amount')} for good.`,
      change.marketValueChange === 'removed' &&
        'Every change of its balance will count in your savings rate.',
    ],
    ' ',
  );
}
