import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { describePlatform } from '@/test/support/describePlatform';

import { nativeNotifications } from './nativeNotifications';

jest.mock('expo-notifications', () => ({
  // The library's entry point registers push listeners on import, so only its enums are loaded.
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const {
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} = Notifications;
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DATE = new Date(2027, 1, 1, 9);

function expectCallOrder(firstMock, secondMock) {
  expect(firstMock.mock.invocationCallOrder[0]).toBeLessThan(secondMock.mock.invocationCallOrder[0]);
}

beforeEach(() => jest.clearAllMocks());

test.each(['undetermined', 'denied'])('prompts from status %s while the system allows it', async (status) => {
  getPermissionsAsync.mockResolvedValue({ status, granted: false, canAskAgain: true });
  requestPermissionsAsync.mockImplementationOnce(
    async () => void getPermissionsAsync.mockResolvedValue(GRANTED),
  );

  expect(await nativeNotifications.requestPermission()).toBe(true);
});

test('does not prompt after a final refusal', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: false });

  expect(await nativeNotifications.requestPermission()).toBe(false);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('schedules the text with a date trigger', async () => {
  await nativeNotifications.scheduleNotification('Text', DATE);

  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { body: 'Text', sound: true },
    trigger: { type: 'date', date: DATE, channelId: 'reminder' },
  });
});

test('cancels all scheduled notifications', async () => {
  await nativeNotifications.cancelAllNotifications();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

test('opens the settings page of the app', async () => {
  await nativeNotifications.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

describePlatform('android', () => {
  test('creates the channel before it prompts', async () => {
    getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });

    await nativeNotifications.requestPermission();

    expectCallOrder(setNotificationChannelAsync, requestPermissionsAsync);
  });

  test('creates the channel before it schedules', async () => {
    await nativeNotifications.scheduleNotification('Text', DATE);

    expectCallOrder(setNotificationChannelAsync, scheduleNotificationAsync);
  });

  test('has no permission while notifications are disabled for the app', async () => {
    getPermissionsAsync.mockResolvedValue({ ...GRANTED, status: 'denied' });

    expect(await nativeNotifications.hasPermission()).toBe(false);
  });

  test('has no permission while the channel is disabled', async () => {
    getPermissionsAsync.mockResolvedValue(GRANTED);
    Notifications.getNotificationChannelAsync.mockResolvedValueOnce({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await nativeNotifications.hasPermission()).toBe(false);
  });
});
