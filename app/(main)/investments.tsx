export { InvestmentsScreen as default } from '@/components/investments/InvestmentsScreen';
