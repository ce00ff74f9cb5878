export { ReferenceDayStep as default } from '@/components/onboarding/ReferenceDayStep';
