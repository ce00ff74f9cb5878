import { screen } from '@testing-library/react-native';

import { SECURE_KEYS } from '@/lib/lock/secureKeys';
import { createTestAdapters } from '@/test/support/createTestAdapters';
import {
  advanceClock,
  createLockAdapters,
  eraseFromLockScreen,
  expectHome,
  expectLocked,
  renderLockedApp,
  submitNewPin,
  submitPin,
  suspendApp,
  typePin,
  unlockApp,
} from '@/test/support/lockActions';
import { readStoredState, restartApp } from '@/test/support/renderApp';
import { changeAppState } from '@/test/support/systemEvents';
import { advanceTimers, pressButton, pressControl } from '@/test/support/userActions';

const WRONG_PIN = '0000';
const NEW_PIN = '86420';

async function submitWrongPins(attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) await submitPin(WRONG_PIN);
}

async function replacePin() {
  await pressButton('Set a new PIN');
  await submitNewPin(NEW_PIN, 'Continue');
  await pressControl('radio', /^Erase and restore a backup/);
  await pressButton('Save PIN');
}

describe('PIN', () => {
  test('cannot be submitted with three digits', async () => {
    await renderLockedApp();

    await typePin('5555');
    await pressButton('Delete last digit');

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();
  });

  test('takes at most eight digits', async () => {
    await renderLockedApp();

    await typePin('555555555');

    expect(screen.getByLabelText('8 digits entered')).toBeVisible();
  });

  test('is refused if wrong', async () => {
    await renderLockedApp();

    await submitPin(WRONG_PIN);

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong PIN (1 of 5). Try again.');
  });

  test('is stored as a failure before it is checked', async () => {
    const adapters = await renderLockedApp();
    adapters.crypto.deriveKey = () => new Promise(() => undefined);

    await submitPin(WRONG_PIN);

    expect(JSON.parse(adapters.secureStore.values.get(SECURE_KEYS.attempts)).failureCount).toBe(1);
  });

  test('resets the failure count if correct', async () => {
    const adapters = await renderLockedApp();
    await submitWrongPins(4);
    await unlockApp();
    await restartApp(adapters);

    await submitPin(WRONG_PIN);

    expect(screen.getByRole('alert')).toHaveTextContent(/1 of 5/);
  });

  test('unlocks while the secure store cannot write', async () => {
    const adapters = await renderLockedApp();
    adapters.secureStore.isWriteFailing = true;

    await unlockApp();

    expectHome();
  });
});

describe('delay after five failures', () => {
  test('disables the keypad, also while the secure store cannot write', async () => {
    const adapters = await renderLockedApp();
    adapters.secureStore.isWriteFailing = true;

    await submitWrongPins(5);

    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  });

  test('continues after a restart', async () => {
    const adapters = await renderLockedApp();
    await submitWrongPins(5);

    advanceClock(adapters, 12);
    await restartApp(adapters);

    expect(screen.getByRole('button', { name: 'Wait 18 seconds' })).toBeVisible();
  });

  test('ends after 30 seconds, even if the clock was set back', async () => {
    const adapters = await renderLockedApp();
    await submitWrongPins(5);
    advanceClock(adapters, -3600);
    await advanceTimers(1000);

    advanceClock(adapters, 30);
    await advanceTimers(1000);
    await unlockApp();

    expectHome();
  });
});

describe('biometrics', () => {
  async function renderBiometricLock(overrides) {
    const adapters = createLockAdapters();
    Object.assign(adapters.biometrics, overrides);
    return renderLockedApp({ adapters, lockMode: 'biometric' });
  }

  test('unlock on launch', async () => {
    await renderBiometricLock({ promptResult: 'success' });

    expectHome();
  });

  test.each(['failure', 'unavailable'])('fall back to the PIN on the result %s', async (promptResult) => {
    await renderBiometricLock({ promptResult });

    expectLocked();
  });

  test('prompt only once, although the prompt makes the app inactive', async () => {
    const { biometrics } = await renderBiometricLock({ promptResult: 'failure' });

    await changeAppState('inactive');
    await changeAppState('active');

    expect(biometrics.promptCount).toBe(1);
  });

  test('can be retried from the keypad', async () => {
    const { biometrics } = await renderBiometricLock({ promptResult: 'failure' });
    biometrics.promptResult = 'success';

    await pressButton(/^Use (Touch ID|Fingerprint)$/);

    expectHome();
  });
});

describe('forgotten PIN', () => {
  const renderResettableLock = () =>
    renderLockedApp({ adapters: createLockAdapters({ isPasscodeResetAllowed: true }) });

  test('is replaced after the device passcode, if the user allowed that', async () => {
    const adapters = await renderResettableLock();

    await pressButton('Forgot your PIN?');
    await pressButton('Use phone passcode');
    await submitNewPin(NEW_PIN, 'Save PIN');
    await restartApp(adapters);
    await submitPin(NEW_PIN);

    expectHome();
  });

  test('stays if the device authentication fails', async () => {
    const adapters = await renderResettableLock();
    adapters.biometrics.promptResult = 'failure';

    await pressButton('Forgot your PIN?');
    await pressButton('Use phone passcode');

    expectLocked();
  });

  test('needs the device passcode again after a background timeout', async () => {
    const adapters = await renderResettableLock();
    await pressButton('Forgot your PIN?');
    await pressButton('Use phone passcode');

    await suspendApp(adapters, 60);

    expectLocked();
  });

  test('has no passcode option unless the user allowed it', async () => {
    await renderLockedApp();

    await pressButton('Forgot your PIN?');

    expect(screen.queryByRole('button', { name: 'Use phone passcode' })).toBeNull();
  });

  test('can be removed together with all data', async () => {
    const adapters = await renderLockedApp();

    await eraseFromLockScreen();

    expect(readStoredState(adapters)).toMatchObject({
      settings: { lockMode: 'off' },
      ledger: { entries: [] },
    });
  });

  test('erasing discards a dialog under the lock and leads to onboarding', async () => {
    const adapters = await renderLockedApp({ url: '/settings' });
    await unlockApp();
    await pressButton('Delete all data');
    await suspendApp(adapters, 60);

    await eraseFromLockScreen();

    expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  });
});

describe('missing secrets', () => {
  test('are replaced after the device authentication', async () => {
    const adapters = await renderLockedApp({ adapters: createTestAdapters() });

    await replacePin();
    await restartApp(adapters);
    await submitPin(NEW_PIN);

    expectHome();
  });

  test.each(['failure', 'unavailable'] as const)(
    'keep the app locked on the prompt result %s',
    async (promptResult) => {
      const adapters = await renderLockedApp({ adapters: createTestAdapters() });
      adapters.biometrics.promptResult = promptResult;

      await pressButton('Set a new PIN');

      expect(screen.getByRole('heading', { name: 'You need a new PIN' })).toBeVisible();
    },
  );

  test('need only a confirmation on a device without a passcode', async () => {
    const adapters = await renderLockedApp({ adapters: createTestAdapters() });
    adapters.biometrics.isPasscodeSet = false;

    await pressButton('Set a new PIN');
    await pressButton('Replace PIN');

    expect(screen.getByRole('heading', { name: 'Choose a PIN' })).toBeVisible();
  });
});

describe('unreadable secrets', () => {
  function renderUnreadableLock() {
    const adapters = createLockAdapters();
    adapters.secureStore.isReadFailing = true;
    return renderLockedApp({ adapters });
  }

  test('cannot be replaced before a retry', async () => {
    await renderUnreadableLock();

    expect(screen.queryByRole('button', { name: 'Set a new PIN' })).toBeNull();
  });

  test('are used again after a successful retry', async () => {
    const adapters = await renderUnreadableLock();
    adapters.secureStore.isReadFailing = false;

    await pressButton('Try again');
    await unlockApp();

    expectHome();
  });

  test('do not prevent unlocking if the new PIN cannot be stored', async () => {
    const adapters = await renderUnreadableLock();
    adapters.secureStore.isWriteFailing = true;

    await pressButton('Try again');
    await replacePin();
    await pressButton('Open Tallymoon');

    expectHome();
  });
});
