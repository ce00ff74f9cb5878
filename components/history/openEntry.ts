import { router } from 'expo-router';

import type { Month } from '@/lib/domain/schema';

export function openEntry(month: Month): void {
  router.navigate({ pathname: '/entry', params: { month } });
}
