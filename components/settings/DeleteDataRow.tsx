import type { ReactElement } from 'react';

import { listRecordCounts } from '@/components/backup/describeLedger';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { useDialogs } from '@/components/ui/useDialogs';
import { useDeleteAllData } from '@/hooks/useDeleteAllData';
import { useAppSelector } from '@/hooks/useStore';
import { formatList } from '@/lib/format/formatList';
import { selectLedger } from '@/lib/store/selectors';

export function DeleteDataRow(): ReactElement {
  const ledger = useAppSelector(selectLedger);
  const { confirmAction } = useDialogs();
  const deleteAllData = useDeleteAllData();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: 'Delete all data?',
      message: `This deletes ${formatList([...listRecordCounts(ledger), 'your settings'])} from this phone for good.`,
      confirmLabel: 'Delete all data',
      isDestructive: true,
    });
    if (isConfirmed) await deleteAllData();
  }

  return (
    <GroupedRow
      icon="trash-outline"
      title="Delete all data"
      titleColor="danger"
      trailing={null}
      onPress={confirmDeletion}
    />
  );
}
