import { Platform } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { useAdapters } from '@/hooks/useAdapters';
import { useDeviceValue } from '@/hooks/useDeviceValue';
import type { BiometricKind } from '@/lib/adapters';

type BiometricMethod = { name: string; icon: IconName };

const BIOMETRIC_METHODS: Record<BiometricKind, BiometricMethod> = {
  face: { name: Platform.OS === 'ios' ? 'Face ID' : 'Face Unlock', icon: 'scan-outline' },
  fingerprint: { name: Platform.OS === 'ios' ? 'Touch ID' : 'Fingerprint', icon: 'finger-print' },
};

/** Returns the platform's name and icon for the enrolled biometrics: null if none, undefined while unknown. */
export function useBiometricMethod(): BiometricMethod | null | undefined {
  const [enrolledKind] = useDeviceValue(useAdapters().biometrics.getEnrolledKind);
  return enrolledKind && BIOMETRIC_METHODS[enrolledKind];
}
