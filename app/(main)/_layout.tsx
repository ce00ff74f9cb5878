export { CrashScreen as ErrorBoundary } from '@/components/root/CrashScreen';
export { MainStack as default } from '@/components/root/MainStack';

/** A deep link opens above the tabs, so that Back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };
