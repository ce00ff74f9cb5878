export { GoalProgressScreen as default } from '@/components/goals/GoalProgressScreen';
