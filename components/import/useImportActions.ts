import { useState } from 'react';

import { useDialogs } from '@/components/ui/useDialogs';
import { useAdapters } from '@/hooks/useAdapters';
import { useSaveChange } from '@/hooks/useSaveChange';
import type { ImportPlan } from '@/lib/csv/merge/importPlan';
import { findTotalConflict } from '@/lib/csv/merge/ledgerOverlap';
import type { RecordSource } from '@/lib/csv/merge/mergeEntries';
import { mergeImport } from '@/lib/csv/merge/mergeImport';
import type { Ledger } from '@/lib/domain/schema';
import { formatCount } from '@/lib/format/formatCount';
import { formatList } from '@/lib/format/formatList';
import { formatMonth } from '@/lib/format/formatMonth';
import { saveLedger } from '@/lib/store/saveThunks';

type ImportActions = {
  recordSource: RecordSource;
  isImported: boolean;
  saveImport: (plan: ImportPlan) => Promise<void>;
  /** Stores the original ledger again, which also resets the goals that the import reached. */
  undoImport: () => Promise<void>;
};

export function useImportActions(originalLedger: Ledger): ImportActions {
  const { clock, crypto } = useAdapters();
  const { confirmAction } = useDialogs();
  const saveChange = useSaveChange();
  const [recordSource] = useState(() => ({
    createId: crypto.createId,
    timestamp: clock.getNow().toISOString(),
  }));
  const [isImported, setIsImported] = useState(false);

  async function confirmRemovals({ keepsTotal, choices }: ImportPlan): Promise<boolean> {
    const removedMonths = findTotalConflict(originalLedger, choices)?.removedMonths ?? [];
    if (keepsTotal || removedMonths.length === 0) return true;
    return confirmAction({
      icon: 'trash-outline',
      title: `Remove ${formatCount(removedMonths.length, 'month')}?`,
      message: `The file has no balances for ${formatList(removedMonths.map(formatMonth))}, so what you recorded there as a total will be removed.`,
      confirmLabel: 'Remove and import',
      isDestructive: true,
    });
  }

  async function saveImport(plan: ImportPlan): Promise<void> {
    if (!(await confirmRemovals(plan))) return;
    setIsImported(await saveChange(saveLedger((ledger) => mergeImport(ledger, plan, recordSource))));
  }

  async function undoImport(): Promise<void> {
    const isUndone = await saveChange(
      saveLedger(() => originalLedger),
      'Import undone',
    );
    setIsImported(!isUndone);
  }

  return { recordSource, isImported, saveImport, undoImport };
}
