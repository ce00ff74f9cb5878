import { AccessibilityInfo } from 'react-native';

import type { ScreenReaderAdapter } from '@/lib/adapters';

export const nativeScreenReader: ScreenReaderAdapter = {
  // Without `queue`, each announcement interrupts what VoiceOver is reading.
  announceText: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
