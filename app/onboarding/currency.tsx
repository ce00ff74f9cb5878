export { CurrencyStep as default } from '@/components/onboarding/CurrencyStep';
