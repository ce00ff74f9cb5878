export { ConvertScreen as default } from '@/components/convert/ConvertScreen';
