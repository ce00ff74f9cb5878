import { useState, type ReactElement } from 'react';

import { closeScreen } from '@/components/ui/closeScreen';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAdapters } from '@/hooks/useAdapters';
import { useDeleteAllData } from '@/hooks/useDeleteAllData';
import { useSaveChange } from '@/hooks/useSaveChange';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import type { Settings } from '@/lib/domain/schema';
import { isFulfilled } from '@/lib/isFulfilled';
import { NO_ATTEMPTS, writeAttempts } from '@/lib/lock/pinAttempts';
import { changePin, createPin, type PinSetup } from '@/lib/lock/pinSecrets';
import { flushChanges, saveSettings } from '@/lib/store/saveThunks';
import { selectSettings } from '@/lib/store/selectors';

import { CurrentPinForm } from './CurrentPinForm';
import { ForgottenPinButton } from './ForgottenPinButton';
import { LockOptionsScreen } from './LockOptionsScreen';
import { SECURE_STORE_ERROR } from './messages';
import { NewPinScreen } from './NewPinScreen';
import { PinSetupSteps } from './PinSetupSteps';

type LockMode = Settings['lockMode'];
type Step = { name: 'verifyPin' | 'options' | 'changePin' } | { name: 'createPin'; nextMode: LockMode };

export function LockSetupScreen(): ReactElement {
  const adapters = useAdapters();
  const { lockMode } = useAppSelector(selectSettings);
  const dispatch = useAppDispatch();
  const saveChange = useSaveChange();
  const deleteAllData = useDeleteAllData();
  const showToast = useToast();
  const [step, setStep] = useState<Step>({ name: lockMode === 'off' ? 'options' : 'verifyPin' });
  const showOptions = (): void => setStep({ name: 'options' });
  const showPinChange = (): void => setStep({ name: 'changePin' });
  const reportFailure = (): void => showToast(SECURE_STORE_ERROR, 'error');

  async function saveMode(nextMode: LockMode, successMessage: string): Promise<void> {
    await saveChange(saveSettings({ lockMode: nextMode }), successMessage);
    closeScreen();
  }

  async function selectMode(nextMode: LockMode): Promise<void> {
    if (lockMode === 'off') setStep({ name: 'createPin', nextMode });
    else await saveMode(nextMode, nextMode === 'off' ? 'Lock turned off' : 'Lock changed');
  }

  async function turnOnLock(nextMode: LockMode, setup: PinSetup): Promise<void> {
    // After a failed erase, storage still holds locked data, which a new PIN must not open.
    if ((await dispatch(flushChanges())) !== 'saved') {
      return showToast('The lock stays off until your latest changes are saved.', 'error');
    }
    if (!(await isFulfilled(createPin(adapters, setup)))) return reportFailure();
    await saveMode(nextMode, 'Lock turned on');
  }

  async function savePin(pin: string): Promise<void> {
    if (!(await isFulfilled(changePin(adapters, pin)))) return reportFailure();
    await writeAttempts(adapters.secureStore, NO_ATTEMPTS);
    showToast('PIN changed');
    closeScreen();
  }

  switch (step.name) {
    case 'verifyPin':
      return (
        <ScreenFrame>
          <ScreenHeader title="Lock" dismissal="close" />
          <CurrentPinForm
            title="Enter your current PIN"
            submitLabel="Continue"
            footer={<ForgottenPinButton onReset={showPinChange} onErase={deleteAllData} />}
            onVerified={showOptions}
            onReadFailure={reportFailure}
          />
        </ScreenFrame>
      );
    case 'options':
      return <LockOptionsScreen lockMode={lockMode} onSelectMode={selectMode} onChangePin={showPinChange} />;
    case 'createPin':
      return (
        <PinSetupSteps
          submitLabel="Turn on lock"
          onSubmit={(setup) => turnOnLock(step.nextMode, setup)}
          onCancel={showOptions}
        />
      );
    case 'changePin':
      return <NewPinScreen submitLabel="Save PIN" onSubmit={savePin} onCancel={showOptions} />;
  }
}
