export { UnknownRouteRedirect as default } from '@/components/root/UnknownRouteRedirect';
