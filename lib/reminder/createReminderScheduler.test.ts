import { createFakeNotifications } from '@/dev/fakes/createFakeNotifications';

import { createReminderScheduler } from './createReminderScheduler';

const DATES = [new Date(2027, 0, 15, 9), new Date(2027, 1, 15, 9)];

test('leaves only the dates of the last of two overlapping calls', async () => {
  const notifications = createFakeNotifications();
  const replaceReminders = createReminderScheduler(notifications);

  await Promise.all([replaceReminders(DATES), replaceReminders(DATES.slice(1))]);

  expect(notifications.scheduled.map(({ date }) => date)).toEqual(DATES.slice(1));
});

test('schedules nothing without the permission', async () => {
  const notifications = createFakeNotifications();
  notifications.isPermitted = false;

  await createReminderScheduler(notifications)(DATES);

  expect(notifications.scheduled).toEqual([]);
});

test('runs again after a failed call', async () => {
  const notifications = createFakeNotifications();
  const replaceReminders = createReminderScheduler(notifications);
  jest.spyOn(notifications, 'scheduleNotification').mockRejectedValueOnce(new Error('Simulated failure'));
  await expect(replaceReminders(DATES)).rejects.toThrow('Simulated failure');

  await replaceReminders(DATES);

  expect(notifications.scheduled).toHaveLength(2);
});
