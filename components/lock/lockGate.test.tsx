import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, DeviceEventEmitter, Keyboard } from 'react-native';

import { createLedger } from '@/dev/ledgers/createLedger';
import { STATE_KEY } from '@/lib/store/stateStorage';
import { describePlatform } from '@/test/support/describePlatform';
import {
  advanceClock,
  createLockAdapters,
  eraseFromLockScreen,
  expectHome,
  expectLocked,
  renderLockedApp,
  suspendApp,
  unlockApp,
} from '@/test/support/lockActions';
import { renderApp } from '@/test/support/renderApp';
import { changeAppState, pressAndroidBack } from '@/test/support/systemEvents';
import { getInput, pressButton, pressControl, typeText } from '@/test/support/userActions';

async function renderUnlockedApp(url = '/') {
  const adapters = await renderLockedApp({ url });
  await unlockApp();
  return adapters;
}

const renderAppWithoutLock = () => renderApp({ ledger: createLedger({ '2026-12': { checking: 5000_00 } }) });

describe('timeout', () => {
  test('does not lock after 59 seconds in the background', async () => {
    const adapters = await renderUnlockedApp();

    await suspendApp(adapters, 59);

    expectHome();
  });

  test('locks after 60 seconds in the background', async () => {
    const adapters = await renderUnlockedApp();

    await suspendApp(adapters, 60);

    expectLocked();
  });

  test('locks if the clock was set back in the background', async () => {
    const adapters = await renderUnlockedApp();

    await suspendApp(adapters, -1);

    expectLocked();
  });

  test('does not start in the inactive state', async () => {
    const adapters = await renderUnlockedApp();

    await changeAppState('inactive');
    advanceClock(adapters, 600);
    await changeAppState('active');

    expectHome();
  });

  test('does not apply while the lock is off', async () => {
    const adapters = await renderAppWithoutLock();

    await suspendApp(adapters, 600);

    expectHome();
  });
});

describe('content under the lock', () => {
  test('is not rendered on a launch by deep link', async () => {
    await renderLockedApp({ url: '/history' });

    expect(screen.queryByText(/5,000/, { includeHiddenElements: true })).toBeNull();
  });

  test('opens at the deep link after unlocking', async () => {
    await renderUnlockedApp('/settings');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('opens at a deep link that arrived before the first unlock', async () => {
    await renderLockedApp();

    await act(async () => router.navigate('/settings'));
    await unlockApp();

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('stays hidden when a deep link arrives', async () => {
    await suspendApp(await renderUnlockedApp(), 60);

    await act(async () => router.navigate('/history'));

    expect(screen.queryByLabelText(/5,000/)).toBeNull();
  });

  test('includes an open dialog', async () => {
    const adapters = await renderUnlockedApp('/settings');
    await pressButton('Delete all data');

    await suspendApp(adapters, 60);

    expect(screen.getByText('Delete all data?', { includeHiddenElements: true })).not.toBeVisible();
  });

  test('does not show the native date picker', async () => {
    const adapters = await renderUnlockedApp('/entry');
    await pressButton(/^Month: /);

    await suspendApp(adapters, 60);

    expect(screen.queryByLabelText('System date picker', { includeHiddenElements: true })).toBeNull();
  });

  test('makes no announcement', async () => {
    const adapters = await renderUnlockedApp('/settings');
    await pressControl('switch', /^Reminder/);
    adapters.notifications.isPermitted = false;

    await suspendApp(adapters, 60);

    expect(adapters.screenReader.announceText).not.toHaveBeenCalled();
  });

  test('has its keyboard dismissed', async () => {
    const adapters = await renderUnlockedApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await suspendApp(adapters, 60);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('cannot open the keyboard again', async () => {
    await suspendApp(await renderUnlockedApp(), 60);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', {}));

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('keeps a half-typed month', async () => {
    const adapters = await renderUnlockedApp('/entry');
    await typeText('Checking balance', '51');

    await suspendApp(adapters, 60);
    await unlockApp();

    expect(getInput('Checking balance')).toHaveDisplayValue('51');
  });
});

describePlatform('android', () => {
  test('Back does not navigate under the lock', async () => {
    await suspendApp(await renderUnlockedApp('/settings'), 60);

    await pressAndroidBack();
    await unlockApp();

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('Back does not close a dialog that opened under the lock', async () => {
    const adapters = await renderUnlockedApp('/entry');
    await typeText('Checking balance', '5100');
    await suspendApp(adapters, 60);
    await act(async () => router.back());

    await pressAndroidBack();
    await unlockApp();

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
  });

  test('Back exits the app before the first unlock', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await renderLockedApp();

    await pressAndroidBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});

describe('app switcher', () => {
  test.each(['inactive', 'background'] as const)('covers the content in the %s state', async (status) => {
    await renderUnlockedApp();

    await changeAppState(status);

    expect(screen.queryByText(/5,000/)).toBeNull();
  });

  test('has no cover while the lock is off', async () => {
    await renderAppWithoutLock();

    await changeAppState('inactive');

    expectHome();
  });

  test('blocks screen capture while the lock is on', async () => {
    const { screenCapture } = await renderUnlockedApp();

    expect(screenCapture.isBlocked).toBe(true);
  });
});

describe('recovery screen', () => {
  function createDamagedAdapters() {
    const adapters = createLockAdapters();
    adapters.storage.values.set(STATE_KEY, '{"version":1,');
    return adapters;
  }

  test('is locked if a PIN hash exists', async () => {
    await renderApp({ adapters: createDamagedAdapters() });

    expectLocked();
  });

  test('opens with the PIN', async () => {
    await renderApp({ adapters: createDamagedAdapters() });

    await unlockApp();

    expect(screen.getByRole('heading', { name: 'Your data could not be opened' })).toBeVisible();
  });

  test('is locked if the secure store is unreadable', async () => {
    const adapters = createDamagedAdapters();
    adapters.secureStore.isReadFailing = true;

    await renderApp({ adapters });

    expect(screen.getByRole('heading', { name: 'Your PIN cannot be checked' })).toBeVisible();
  });

  test('stays locked if erasing the data fails', async () => {
    const adapters = await renderApp({ adapters: createDamagedAdapters() });
    adapters.storage.isWriteFailing = true;

    await eraseFromLockScreen();

    expectLocked();
  });

  test('is replaced by onboarding after erasing from the lock screen', async () => {
    await renderApp({ adapters: createDamagedAdapters() });

    await eraseFromLockScreen();

    expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  });
});
