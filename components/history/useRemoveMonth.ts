import { useDialogs } from '@/components/ui/useDialogs';
import { useSaveChange } from '@/hooks/useSaveChange';
import { useAppStore } from '@/hooks/useStore';
import { createRemovalPlan, removeEntry, removeEntryKeepingPaidIn } from '@/lib/domain/removeEntry';
import type { Month } from '@/lib/domain/schema';
import { formatMonth } from '@/lib/format/formatMonth';
import { saveLedger } from '@/lib/store/saveThunks';
import { selectLedger } from '@/lib/store/selectors';

import { createPaidInQuestion, describeRemoval } from './removalQuestions';

/** Returns a function that removes the entry of `month` after confirmation. Cancelling changes nothing. */
export function useRemoveMonth(month: Month): () => Promise<void> {
  const store = useAppStore();
  const { askQuestion, confirmAction } = useDialogs();
  const saveChange = useSaveChange();

  return async () => {
    // Read on demand, because a subscription would render every row on each save.
    const ledger = selectLedger(store.getState());
    const entry = ledger.entries.find((candidate) => candidate.month === month);
    if (!entry) return;

    const plan = createRemovalPlan(ledger, month);
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: `Remove ${formatMonth(month)}?`,
      message: describeRemoval(entry, plan),
      confirmLabel: 'Remove month',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const transfers = plan.paidInTransfers;
    const shouldKeepPaidIn =
      transfers.length > 0 && (await askQuestion(createPaidInQuestion(month, transfers)));
    if (shouldKeepPaidIn === undefined) return;

    const applyRemoval = shouldKeepPaidIn ? removeEntryKeepingPaidIn : removeEntry;
    await saveChange(
      saveLedger((currentLedger) => applyRemoval(currentLedger, month)),
      `${formatMonth(month)} removed`,
    );
  };
}
