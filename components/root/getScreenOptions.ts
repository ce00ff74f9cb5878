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
  // A back swipe from anywhere on the screen, the default since iOS 26, would compete with dragging a chart.
  if (!FORM_ROUTE_NAMES.includes(route.name)) return { headerShown: false, fullScreenGestureEnabled: false };
  return {
    headerShown: false,
    animation: 'slide_from_bottom',
    animationDuration: DURATION_MS.sheet,
    // A swipe would leave a whole flow instead of one step, and discard a recovery code.
    gestureEnabled: false,
  };
}
