import { router } from 'expo-router';

import type { Month } from '@/lib/domain/schema';

/** Opens the entry form for `month`, or else for the current month. */
export function openEntry(month?: Month): void {
  router.navigate(month ? { pathname: '/entry', params: { month } } : '/entry');
}
