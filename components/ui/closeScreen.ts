import { router } from 'expo-router';

/** Goes back, or to Home if the screen was opened by a deep link and has nothing below it. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
