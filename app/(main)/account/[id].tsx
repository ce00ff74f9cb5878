export { AccountDetailScreen as default } from '@/components/accounts/AccountDetailScreen';
