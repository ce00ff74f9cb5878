import { useCallback } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useAppSelector } from '@/hooks/useStore';
import { listReminderDates } from '@/lib/reminder/listReminderDates';
import { selectLedger, selectSettings } from '@/lib/store/selectors';

/** Returns a function that lists the reminders after the time of its call. It changes with their inputs. */
export function useReminderDates(): () => Date[] {
  const { clock } = useAdapters();
  const { reminderOn, referenceDay } = useAppSelector(selectSettings);
  const { entries } = useAppSelector(selectLedger);
  return useCallback(
    () => (reminderOn ? listReminderDates(entries, referenceDay, clock.getNow()) : []),
    [clock, entries, referenceDay, reminderOn],
  );
}
