export { AccountsStep as default } from '@/components/onboarding/AccountsStep';
