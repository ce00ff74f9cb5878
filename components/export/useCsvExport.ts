import { lightFormat } from 'date-fns/lightFormat';

import type { Menu } from '@/components/ui/MenuSheet';
import { useDialogs } from '@/components/ui/useDialogs';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormatter } from '@/hooks/useFormatter';
import { useShareFile } from '@/hooks/useShareFile';
import { useAppSelector } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import type { ExportFormat } from '@/lib/csv/exportFormat';
import { formatBalanceCsv, formatSpreadsheetCsv } from '@/lib/csv/formatCsv';
import { selectLedger } from '@/lib/store/selectors';

const FORMAT_MENU: Menu<ExportFormat> = {
  title: 'Export CSV',
  items: [
    {
      value: 'balances',
      icon: 'list-outline',
      title: 'All balances',
      subtitle: 'One row for each balance, with paid-in amounts and take-home pay',
    },
    {
      value: 'months',
      icon: 'grid-outline',
      title: 'Table for spreadsheets',
      subtitle: 'One row for each month, one column for each account',
    },
  ],
};

/** Returns a function that asks for the format and opens the share sheet with the file. */
export function useCsvExport(): () => Promise<void> {
  const { clock } = useAdapters();
  const shareFile = useShareFile();
  const { showMenu } = useDialogs();
  const { decimalSeparator } = useFormatter();
  const showToast = useToast();
  const ledger = useAppSelector(selectLedger);

  return async () => {
    if (ledger.entries.length === 0) {
      showToast('There is nothing to export yet. Record a month first.', 'error');
      return;
    }
    const format = await showMenu(FORMAT_MENU);
    if (!format) return;

    const name = `tallymoon-${format}-${lightFormat(clock.getNow(), 'yyyy-MM-dd')}.csv`;
    const text =
      format === 'balances' ? formatBalanceCsv(ledger) : formatSpreadsheetCsv(ledger, decimalSeparator);
    await shareFile({ name, mimeType: 'text/csv', text });
  };
}
