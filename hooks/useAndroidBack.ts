import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsLocked } from './useIsLocked';

/**
 * Calls `onBack` instead of navigating when Android's Back is pressed while the component is mounted. Under the
 * lock screen it leaves the press to the next listener.
 */
export function useAndroidBack(onBack: () => void): void {
  const isLocked = useIsLocked();
  const handleBack = useEffectEvent(() => {
    if (!isLocked) onBack();
    return !isLocked;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
}
