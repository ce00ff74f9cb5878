import { registerApp } from '@/components/root/registerApp';
import { nativeAdapters } from '@/lib/native/nativeAdapters';

registerApp(nativeAdapters);
