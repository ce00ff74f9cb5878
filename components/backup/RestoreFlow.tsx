import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { APPROXIMATE_BALANCE_LIMIT } from '@/constants/limits';
import { useAdapters } from '@/hooks/useAdapters';
import { parseBackupFile, type BackupFile } from '@/lib/backup/backupFile';
import { decryptBackup } from '@/lib/backup/decryptBackup';
import { recoveryCodeSchema, WRONG_CODE_MESSAGE } from '@/lib/backup/recoveryCode';
import type { StoredState } from '@/lib/domain/storedState';
import { pickFileBytes } from '@/lib/pickFileBytes';
import { findRefusal } from '@/lib/store/findRefusal';

import type { CodeValues } from './CodeField';
import type { DeviceData } from './DataCard';
import { EnterCodeStep } from './EnterCodeStep';
import { PickBackupStep } from './PickBackupStep';
import { ReviewBackupStep } from './ReviewBackupStep';

const FILE_ERROR_MESSAGES = {
  spreadsheet: 'This is a CSV table, not a backup. You can import it during set-up or from Settings.',
  notBackup: 'This is not a Tallymoon backup. Look for a file whose name starts with “tallymoon-backup”.',
  malformed: 'This file is damaged, incomplete or not from Tallymoon. Try another copy of the backup.',
  newerVersion: 'A newer version of Tallymoon made this backup. Update the app to restore it.',
  invalid: 'The code is right, but the data in this backup is damaged. Try another backup.',
  overLimit: `This backup holds more than Tallymoon can store, which is ${APPROXIMATE_BALANCE_LIMIT}.`,
};

type Step =
  | { name: 'pick'; error?: string }
  | { name: 'code'; file: BackupFile }
  | { name: 'review'; file: BackupFile; backup: StoredState };

type RestoreFlowProps = {
  deviceData: DeviceData;
  /** Receives a valid state within the limits, after the user has confirmed. */
  onRestore: (backup: StoredState) => Promise<void>;
  onClose: () => void;
};

/** Uses neither the store nor the navigator, because the recovery screen has none. */
export function RestoreFlow({ deviceData, onRestore, onClose }: RestoreFlowProps): ReactElement {
  const { files, crypto, haptics, notifications } = useAdapters();
  const [step, setStep] = useState<Step>({ name: 'pick' });
  // The form outlives its step, so that a typed code can be tried on another file.
  const codeForm = useForm<CodeValues>({
    resolver: zodResolver(z.object({ code: recoveryCodeSchema })),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });

  function rejectFile(error: string): void {
    haptics.playHaptic('error');
    setStep({ name: 'pick', error });
  }

  function rejectCode(message: string): void {
    haptics.playHaptic('error');
    codeForm.setError('code', { message }, { shouldFocus: true });
  }

  async function pickBackup(): Promise<void> {
    setStep({ name: 'pick' });
    const picked = await pickFileBytes(files);
    if (!picked) return;
    if (!picked.ok) return rejectFile(picked.error);
    const file = parseBackupFile(picked.value.name, picked.value.bytes);
    if (!file.ok) return rejectFile(FILE_ERROR_MESSAGES[file.error]);
    codeForm.clearErrors();
    setStep({ name: 'code', file: file.value });
  }

  async function openBackup(file: BackupFile, code: string): Promise<void> {
    const backup = await decryptBackup(file, code, crypto).catch(() => null);
    if (!backup) return rejectCode('The code could not be checked. Try again.');
    if (!backup.ok) {
      if (backup.error === 'wrongCode') return rejectCode(WRONG_CODE_MESSAGE);
      return rejectFile(FILE_ERROR_MESSAGES[backup.error]);
    }
    if (findRefusal(backup.value, backup.value.ledger)) return rejectFile(FILE_ERROR_MESSAGES.overLimit);
    setStep({ name: 'review', file, backup: backup.value });
  }

  async function restoreBackup(backup: StoredState): Promise<void> {
    // Requested first, because the restored state schedules its reminders at once. A refusal shows in Settings.
    if (backup.settings.reminderOn) await notifications.requestPermission().catch(() => false);
    await onRestore(backup);
  }

  switch (step.name) {
    case 'pick':
      return <PickBackupStep error={step.error} onPick={pickBackup} onClose={onClose} />;
    case 'code':
      return (
        <EnterCodeStep
          control={codeForm.control}
          createdAt={step.file.createdAt}
          onSubmit={codeForm.handleSubmit(({ code }) => openBackup(step.file, code))}
          onBack={() => setStep({ name: 'pick' })}
        />
      );
    case 'review':
      return (
        <ReviewBackupStep
          backup={step.backup}
          deviceData={deviceData}
          onRestore={() => restoreBackup(step.backup)}
          onBack={() => setStep({ name: 'code', file: step.file })}
        />
      );
  }
}
