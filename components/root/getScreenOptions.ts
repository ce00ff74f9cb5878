import type { NativeStackNavigationOptions } from 'expo-router';

import { DURATION_MS } from '@/constants/motion';

const FORM_ROUTE_NAMES = [
  'entry',
  'account-form',
  'archive-account',
  'convert',
  'goal-form',
  'redeem-goal',
  'lock-setup',
  'backup',
  'restore',
  'import',
];

/** Forms slide up, but are not native modal routes, which would draw above the lock screen. */
export function getScreenOptions({ route }: { route: { name: string } }): NativeStackNavigationOptions {
  if (!FORM_ROUTE_NAMES.includes(route.name)) return { headerShown: false };
  return { headerShown: false, animation: 'slide_from_bottom', animationDuration: DURATION_MS.sheet };
}
