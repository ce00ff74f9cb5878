export { AccountHistoryScreen as default } from '@/components/accounts/AccountHistoryScreen';
