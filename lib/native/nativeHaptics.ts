import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticKind, HapticsAdapter } from '@/lib/adapters';

const ANDROID_HAPTICS: Record<HapticKind, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  success: AndroidHaptics.Confirm,
  error: AndroidHaptics.Reject,
};

export const nativeHaptics: HapticsAdapter = {
  // `Confirm` and `Reject` are unsupported before Android 11, where the promise rejects.
  playHaptic: (kind) => void startFeedback(kind).catch(() => undefined),
};

function startFeedback(kind: HapticKind): Promise<void> {
  // The library's other functions drive Android's vibrator directly instead of the system's touch feedback.
  if (Platform.OS === 'android') return performAndroidHapticsAsync(ANDROID_HAPTICS[kind]);
  if (kind === 'selection') return selectionAsync();
  return notificationAsync(
    kind === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
  );
}
