export { NoticeStep as default } from '@/components/onboarding/NoticeStep';
