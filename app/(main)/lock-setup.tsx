export { LockSetupScreen as default } from '@/components/lock/LockSetupScreen';
