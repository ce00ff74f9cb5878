export { RedeemedGoalsScreen as default } from '@/components/goals/RedeemedGoalsScreen';
