export { ArchiveAccountScreen as default } from '@/components/accounts/ArchiveAccountScreen';
