import type { Question } from '@/components/ui/QuestionDialog';
import { useDialogs } from '@/components/ui/useDialogs';
import { ACCOUNT_KINDS } from '@/constants/accountKinds';
import { useSaveChange } from '@/hooks/useSaveChange';
import { useAppSelector } from '@/hooks/useStore';
import { isLiability } from '@/lib/domain/account';
import {
  applyOpeningAnswers,
  findOpeningQuestions,
  type OpeningQuestion,
} from '@/lib/domain/openingQuestions';
import { recordEntry, type EntryChange } from '@/lib/domain/recordEntry';
import type { Ledger } from '@/lib/domain/schema';
import { formatMonth, formatRecentMonth } from '@/lib/format/formatMonth';
import { saveLedger } from '@/lib/store/saveThunks';
import { selectCurrentMonth, selectLedger } from '@/lib/store/selectors';

/**
 * Returns a function that asks the questions that a change raises and then saves it. It resolves to the updated
 * ledger, or to null if the user dismisses a question or the store refuses the change.
 */
export function useSaveEntry(): (change: EntryChange) => Promise<Ledger | null> {
  const ledger = useAppSelector(selectLedger);
  const currentMonth = useAppSelector(selectCurrentMonth);
  const { askQuestion } = useDialogs();
  const saveChange = useSaveChange();

  return async (change) => {
    const recordedLedger = recordEntry(ledger, change);
    const answers = new Map<string, boolean>();
    for (const question of findOpeningQuestions(ledger, recordedLedger)) {
      const isPreexisting = await askQuestion(describeQuestion(question));
      if (isPreexisting === undefined) return null;
      answers.set(question.account.id, isPreexisting);
    }

    const updatedLedger = applyOpeningAnswers(recordedLedger, answers);
    const savedText = `${formatRecentMonth(change.entry.month, currentMonth)} saved`;
    const message = change.saleAccountId ? `${savedText} and account archived` : savedText;
    const isApplied = await saveChange(
      saveLedger(() => updatedLedger),
      message,
    );
    return isApplied ? updatedLedger : null;
  };
}

function describeQuestion({ account, emptyMonth, firstMonth }: OpeningQuestion): Question<boolean> {
  const consequence = isLiability(account.kind) ? 'new borrowing' : 'money you saved';
  return {
    icon: ACCOUNT_KINDS[account.kind].icon,
    title: `Did you already have ${account.name} in ${formatMonth(emptyMonth)}?`,
    message: `Its first balance is in ${formatMonth(firstMonth)}. If you already had it, that balance is not counted as ${consequence}.`,
    answers: [
      { value: true, label: 'Yes, I already had it' },
      { value: false, label: 'No, it came later' },
    ],
    cancelLabel: 'Keep editing',
  };
}
