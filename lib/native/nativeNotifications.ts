import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationsAdapter } from '@/lib/adapters';

const CHANNEL_ID = 'reminder';

export const nativeNotifications: NotificationsAdapter = {
  hasPermission,

  async requestPermission() {
    // Android 13 shows the prompt only after a channel exists.
    await createChannel();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    }
    return hasPermission();
  },

  async scheduleNotification(text, date) {
    // Restored settings can enable the reminder without a call to `requestPermission`.
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      content: { body: text, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  },

  cancelAllNotifications: () => Notifications.cancelAllScheduledNotificationsAsync(),
  openSystemSettings: () => Linking.openSettings(),
};

async function hasPermission(): Promise<boolean> {
  // On Android 13, `granted` ignores the app's notification switch, and `status` does not.
  const { status } = await Notifications.getPermissionsAsync();
  if (status !== 'granted') return false;
  if (Platform.OS !== 'android') return true;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Monthly reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}
