import type { NotificationsAdapter } from '@/lib/adapters';

const REMINDER_TEXT = "Time for this month's balances";

/**
 * Returns a function that replaces all scheduled reminders with one at each of `dates`. Its calls run one at a
 * time, because interleaved runs would schedule a month twice.
 */
export function createReminderScheduler(
  notifications: NotificationsAdapter,
): (dates: Date[]) => Promise<void> {
  let lastRun = Promise.resolve();

  async function replaceReminders(dates: Date[]): Promise<void> {
    // Android's list of scheduled notifications can be stale, so it is not compared with `dates`.
    await notifications.cancelAllNotifications();
    if (!(await notifications.hasPermission())) return;
    for (const date of dates) await notifications.scheduleNotification(REMINDER_TEXT, date);
  }

  return (dates) => {
    lastRun = lastRun.catch(() => undefined).then(() => replaceReminders(dates));
    return lastRun;
  };
}
