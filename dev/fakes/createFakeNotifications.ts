import type { NotificationsAdapter } from '@/lib/adapters';

type FakeNotifications = NotificationsAdapter & {
  isPermitted: boolean;
  scheduled: { text: string; date: Date }[];
  settingsOpenCount: number;
};

export function createFakeNotifications(): FakeNotifications {
  const notifications: FakeNotifications = {
    isPermitted: true,
    scheduled: [],
    settingsOpenCount: 0,
    hasPermission: async () => notifications.isPermitted,
    requestPermission: async () => notifications.isPermitted,
    async scheduleNotification(text, date) {
      notifications.scheduled.push({ text, date });
    },
    async cancelAllNotifications() {
      notifications.scheduled = [];
    },
    async openSystemSettings() {
      notifications.settingsOpenCount += 1;
    },
  };
  return notifications;
}
