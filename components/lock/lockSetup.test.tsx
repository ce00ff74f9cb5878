import { screen } from '@testing-library/react-native';

import { TEST_PIN } from '@/dev/fakes/createPinStore';
import { createLedger } from '@/dev/ledgers/createLedger';
import { completeOnboarding } from '@/test/support/completeOnboarding';
import {
  createLockAdapters,
  eraseFromLockScreen,
  expectHome,
  expectLocked,
  renderLockedApp,
  submitNewPin,
  submitPin,
  unlockApp,
} from '@/test/support/lockActions';
import { readStoredState, renderApp, restartApp } from '@/test/support/renderApp';
import { changeAppState } from '@/test/support/systemEvents';
import { pressButton, pressControl } from '@/test/support/userActions';

const NEW_PIN = '08642975';
const BIOMETRIC_NAME = /^(Touch ID|Fingerprint)/;

async function openSetupWithLockOff() {
  const adapters = await renderApp({
    ledger: createLedger({ '2026-12': { checking: 5000_00 } }),
    url: '/settings',
  });
  await pressButton('Lock, Off');
  return adapters;
}

async function openSetupWithLockOn(currentPin = TEST_PIN) {
  const adapters = await renderLockedApp({ url: '/lock-setup' });
  await unlockApp();
  await submitPin(currentPin, 'Continue');
  return adapters;
}

async function turnOnLock(modeName = /^PIN/) {
  await pressControl('radio', modeName);
  await submitNewPin(NEW_PIN, 'Continue');
  await pressControl('radio', /^Use my phone’s passcode/);
  await pressButton('Turn on lock');
}

describe('turning the lock on', () => {
  test('returns to Settings without locking', async () => {
    await openSetupWithLockOff();

    await turnOnLock();

    expect(screen.getByRole('button', { name: 'Lock, PIN' })).toBeVisible();
  });

  test('requires the new PIN on the next launch', async () => {
    const adapters = await openSetupWithLockOff();
    await turnOnLock();

    await restartApp(adapters);
    await submitPin(NEW_PIN);

    expectHome();
  });

  test('stores the biometric mode', async () => {
    const adapters = await openSetupWithLockOff();

    await turnOnLock(BIOMETRIC_NAME);

    expect(readStoredState(adapters).settings.lockMode).toBe('biometric');
  });

  test('stops if the biometric prompt fails', async () => {
    const adapters = await openSetupWithLockOff();
    adapters.biometrics.promptResult = 'failure';

    await pressControl('radio', BIOMETRIC_NAME);

    expect(screen.getByRole('radio', { name: /^Off/ })).toBeChecked();
  });

  test('offers no biometrics once their enrolment is removed', async () => {
    const adapters = await openSetupWithLockOff();

    adapters.biometrics.enrolledKind = null;
    await changeAppState('active');

    expect(screen.queryByRole('radio', { name: BIOMETRIC_NAME })).toBeNull();
  });

  test('starts again if the two PINs differ', async () => {
    await openSetupWithLockOff();
    await pressControl('radio', /^PIN/);

    await submitPin('2580', 'Continue');
    await submitPin('2581', 'Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('The two PINs differ. Start again.');
  });

  test('requires a choice about the passcode reset', async () => {
    await openSetupWithLockOff();
    await pressControl('radio', /^PIN/);

    await submitNewPin('2580', 'Continue');

    expect(screen.getByRole('button', { name: 'Turn on lock' })).toBeDisabled();
  });

  test('leaves the lock off if the secrets cannot be stored', async () => {
    const adapters = await openSetupWithLockOff();
    adapters.secureStore.isWriteFailing = true;

    await turnOnLock();

    expect(readStoredState(adapters).settings.lockMode).toBe('off');
  });

  test('does not set a new PIN for data whose erasure could not be stored', async () => {
    const adapters = await renderLockedApp();
    adapters.storage.isWriteFailing = true;
    await eraseFromLockScreen();
    await completeOnboarding();
    await pressButton('Settings');
    await pressButton('Lock, Off');

    await turnOnLock();
    await restartApp(adapters);
    await submitPin(NEW_PIN);

    expectLocked();
  });
});

describe('changing the lock', () => {
  test('offers no option after a wrong PIN', async () => {
    await openSetupWithLockOn('0000');

    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('replaces the PIN', async () => {
    const adapters = await openSetupWithLockOn();

    await pressButton('Change PIN');
    await submitNewPin(NEW_PIN, 'Save PIN');
    await restartApp(adapters);
    await submitPin(NEW_PIN);

    expectHome();
  });

  test('allows the passcode reset afterwards', async () => {
    const adapters = await openSetupWithLockOn();

    await pressControl('switch', /^Reset with passcode/);
    await restartApp(adapters);
    await pressButton('Forgot your PIN?');

    expect(screen.getByRole('button', { name: 'Use phone passcode' })).toBeVisible();
  });
});

describe('turning the lock off', () => {
  test('deletes the secrets', async () => {
    const { secureStore } = await openSetupWithLockOn();

    await pressControl('radio', /^Off/);

    expect(secureStore.values.size).toBe(0);
  });

  test('allows screen capture again', async () => {
    const { screenCapture } = await openSetupWithLockOn();

    await pressControl('radio', /^Off/);

    expect(screenCapture.isBlocked).toBe(false);
  });

  test('keeps the PIN valid if the setting cannot be stored', async () => {
    const adapters = await openSetupWithLockOn();
    adapters.storage.isWriteFailing = true;

    await pressControl('radio', /^Off/);
    await restartApp(adapters);
    await unlockApp();

    expectHome();
  });
});

test('a fresh install deletes the secrets of an earlier one', async () => {
  const { secureStore } = await renderApp({ adapters: createLockAdapters() });

  expect(secureStore.values.size).toBe(0);
});
