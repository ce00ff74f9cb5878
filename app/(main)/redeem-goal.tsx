export { RedeemGoalScreen as default } from '@/components/goals/RedeemGoalScreen';
