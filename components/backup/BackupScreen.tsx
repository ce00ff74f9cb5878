import { useEffect, useState, type ReactElement } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useShareFile } from '@/hooks/useShareFile';
import { useAppSelector } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import type { SharedFile } from '@/lib/adapters';
import { createBackup } from '@/lib/backup/createBackup';
import { createRecoveryCode } from '@/lib/backup/recoveryCode';
import { selectLedger, selectSettings } from '@/lib/store/selectors';

import { ConfirmCodeStep } from './ConfirmCodeStep';
import { ShareBackupStep } from './ShareBackupStep';
import { ShowCodeStep } from './ShowCodeStep';

/** The recovery code exists only in this component's state, never in the store or in a route parameter. */
export function BackupScreen(): ReactElement | null {
  const { crypto, clock, device } = useAdapters();
  const settings = useAppSelector(selectSettings);
  const ledger = useAppSelector(selectLedger);
  const showToast = useToast();
  const shareFile = useShareFile();
  const [code, setCode] = useState<string | null>(null);
  const [isCodeVisible, setIsCodeVisible] = useState(true);
  const [file, setFile] = useState<SharedFile | null>(null);

  useEffect(() => {
    void createRecoveryCode(crypto).then(setCode);
  }, [crypto]);

  async function exportBackup(confirmedCode: string): Promise<void> {
    try {
      const backup = await createBackup({ settings, ledger }, confirmedCode, { crypto, clock, device });
      setFile(backup);
      await shareFile(backup);
    } catch {
      showToast('The backup could not be made. Try again.', 'error');
    }
  }

  if (code === null) return null;
  if (file) return <ShareBackupStep fileName={file.name} onShare={() => shareFile(file)} />;
  if (isCodeVisible)
    return <ShowCodeStep code={code} ledger={ledger} onContinue={() => setIsCodeVisible(false)} />;
  return (
    <ConfirmCodeStep code={code} onBack={() => setIsCodeVisible(true)} onConfirm={() => exportBackup(code)} />
  );
}
