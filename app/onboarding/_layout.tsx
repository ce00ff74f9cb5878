export { OnboardingStack as default } from '@/components/onboarding/OnboardingStack';

export const unstable_settings = { anchor: 'index' };
