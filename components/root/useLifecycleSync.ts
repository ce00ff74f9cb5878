import { useAdapters } from '@/hooks/useAdapters';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useAppDispatch } from '@/hooks/useStore';
import { toCalendarDay } from '@/lib/domain/month';
import { flushChanges } from '@/lib/store/saveThunks';
import { setToday } from '@/lib/store/slices';

/** Refreshes the date in the foreground, and writes pending changes before Android stops the timers. */
export function useLifecycleSync(): void {
  const dispatch = useAppDispatch();
  const { clock } = useAdapters();
  useAppStateChange((status) => {
    if (status === 'active') dispatch(setToday(toCalendarDay(clock.getNow())));
    void dispatch(flushChanges());
  });
}
