import { useEffect, useEffectEvent, useState } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useToast } from '@/hooks/useToast';
import { createReminderScheduler } from '@/lib/reminder/createReminderScheduler';

import { useReminderDates } from './useReminderDates';

/**
 * Reschedules the reminders on launch, in the foreground, and when entries or reminder settings change. It is
 * a component so that a ledger change does not render its parent.
 */
export function ReminderSync(): null {
  const { notifications } = useAdapters();
  const showToast = useToast();
  const listDates = useReminderDates();
  const [replaceReminders] = useState(() => createReminderScheduler(notifications));

  function syncReminders(dates: Date[]): void {
    replaceReminders(dates).catch(() => {
      if (dates.length > 0)
        showToast('Your phone did not set the reminder. Tallymoon tries again next time.', 'error');
    });
  }

  const handleDatesChange = useEffectEvent(syncReminders);
  useEffect(() => handleDatesChange(listDates()), [listDates]);
  useAppStateChange((status) => {
    if (status === 'active') syncReminders(listDates());
  });

  return null;
}
