import { screen } from '@testing-library/react-native';

import { createLedger } from '@/dev/ledgers/createLedger';
import { STATE_KEY } from '@/lib/store/stateStorage';
import { replaceWithFixture } from '@/test/support/backupActions';
import { createTestAdapters } from '@/test/support/createTestAdapters';
import { encryptFixture } from '@/test/support/encryptFixture';
import { STATE_FIXTURE } from '@/test/support/fixtures';
import { readStoredState, renderApp } from '@/test/support/renderApp';
import { changeAppState } from '@/test/support/systemEvents';
import { pressButton, pressControl, typeText } from '@/test/support/userActions';

const DECEMBER_LEDGER = createLedger({ '2026-12': { checking: 1000_00 } });
const JANUARY_LEDGER = createLedger({ '2026-12': { checking: 1000_00 }, '2027-01': { checking: 1300_00 } });
const JANUARY_REMINDER = new Date(2027, 0, 15, 9);
const FEBRUARY_REMINDER = new Date(2027, 1, 15, 9);

/** Today is 8 January, so the reference day of this month is still ahead. */
function renderWithReminder({ reminderOn = true, ledger = DECEMBER_LEDGER, url = '/settings' } = {}) {
  return renderApp({ ledger, settings: { reminderOn, referenceDay: 15 }, url });
}

const getSwitch = () => screen.getByRole('switch', { name: /^Reminder/ });
const pressSwitch = () => pressControl('switch', /^Reminder/);

test('check 10: schedules no reminder for a month that is entered', async () => {
  const { notifications } = await renderWithReminder({ reminderOn: false });
  await pressSwitch();
  await pressButton('Back');
  expect(notifications.scheduled[0].date).toEqual(JANUARY_REMINDER);

  await pressButton(/^Record January/);
  await typeText('Checking balance', '1300');
  await pressButton('Save');

  expect(notifications.scheduled[0].date).toEqual(FEBRUARY_REMINDER);
});

test('has a text without amounts', async () => {
  const { notifications } = await renderWithReminder();

  expect(notifications.scheduled.map(({ text }) => text)).toEqual(
    Array(12).fill("Time for this month's balances"),
  );
});

test('shows the next date in Settings', async () => {
  await renderWithReminder({ ledger: JANUARY_LEDGER });

  expect(getSwitch()).toHaveAccessibleName('Reminder, Next on 15 February, around 9:00');
});

test('is cancelled when turned off', async () => {
  const { notifications } = await renderWithReminder();

  await pressSwitch();

  expect(notifications.scheduled).toEqual([]);
});

test('is rescheduled for a changed reference day', async () => {
  const { notifications } = await renderWithReminder();

  await pressButton('Reference day, 15th');
  await pressControl('radio', '20th of the month');

  expect(notifications.scheduled.map(({ date }) => date.getDate())).toEqual(Array(12).fill(20));
});

test('is scheduled again for a removed month', async () => {
  const { notifications } = await renderWithReminder({ ledger: JANUARY_LEDGER, url: '/history' });

  await pressButton('Actions for January 2027');
  await pressButton('Remove month');
  await pressButton('Remove month');

  expect(notifications.scheduled[0].date).toEqual(JANUARY_REMINDER);
});

test('is extended in the foreground', async () => {
  const { notifications, clock } = await renderWithReminder();

  clock.now = new Date(2027, 5, 20);
  await changeAppState('active');

  expect(notifications.scheduled.at(-1).date).toEqual(new Date(2028, 5, 15, 9));
});

test('reports a scheduling failure', async () => {
  const { notifications } = await renderWithReminder({ reminderOn: false });
  notifications.scheduleNotification = () => Promise.reject(new Error('Simulated scheduling failure'));

  await pressSwitch();

  expect(screen.getByText(/^Your phone did not set the reminder/)).toBeVisible();
});

describe('without the permission', () => {
  async function denyPermission() {
    const adapters = await renderWithReminder({ reminderOn: false });
    adapters.notifications.isPermitted = false;
    await pressSwitch();
    return adapters;
  }

  test('the switch stays off with a hint', async () => {
    await denyPermission();

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/allow notifications for Tallymoon/);
  });

  test('the hint links to the system settings', async () => {
    const { notifications } = await denyPermission();

    await pressButton('Open phone settings');

    expect(notifications.settingsOpenCount).toBe(1);
  });

  test('the hint can be dismissed', async () => {
    await denyPermission();

    await pressButton('Keep it off');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('the reminder starts once it is granted', async () => {
    const { notifications } = await denyPermission();

    notifications.isPermitted = true;
    await changeAppState('active');

    expect(notifications.scheduled).toHaveLength(12);
  });

  test('the switch turns off after it is revoked', async () => {
    const { notifications } = await renderWithReminder();

    notifications.isPermitted = false;
    await changeAppState('active');

    expect(getSwitch()).not.toBeChecked();
  });
});

describe('restoring a backup', () => {
  /** Restores on a device without the permission, where the user answers a request with `isGranted`. */
  async function restoreReminder(adapters, { reminderOn = true, isGranted = true } = {}) {
    const { notifications } = adapters;
    notifications.isPermitted = false;
    notifications.requestPermission = jest.fn(async () => (notifications.isPermitted = isGranted));
    const settings = { ...STATE_FIXTURE.settings, reminderOn };
    await replaceWithFixture(adapters, encryptFixture({ ...STATE_FIXTURE, settings }));
  }

  const renderRestore = () => renderWithReminder({ reminderOn: false, url: '/restore' });

  test('schedules its reminder after requesting the permission', async () => {
    const adapters = await renderRestore();

    await restoreReminder(adapters);

    expect(adapters.notifications.scheduled).toHaveLength(12);
  });

  test('schedules its reminder from the recovery screen', async () => {
    const adapters = createTestAdapters();
    adapters.storage.values.set(STATE_KEY, '{');
    await renderApp({ adapters });
    await pressButton('Restore a backup');

    await restoreReminder(adapters);

    expect(adapters.notifications.scheduled).toHaveLength(12);
  });

  test('succeeds if the permission is denied', async () => {
    const adapters = await renderRestore();

    await restoreReminder(adapters, { isGranted: false });

    expect(readStoredState(adapters).ledger).toEqual(STATE_FIXTURE.ledger);
  });

  test('requests no permission if its reminder is off', async () => {
    const adapters = await renderRestore();

    await restoreReminder(adapters, { reminderOn: false });

    expect(adapters.notifications.requestPermission).not.toHaveBeenCalled();
  });
});
