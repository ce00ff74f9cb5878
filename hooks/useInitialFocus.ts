import { useEffect, useRef, type RefObject } from 'react';
import type { Text } from 'react-native';

import { DURATION_MS } from '@/constants/motion';

import { useAdapters } from './useAdapters';

/** Returns a ref whose element receives the screen reader's focus once its entrance animation has ended. */
export function useInitialFocus(): RefObject<Text | null> {
  const { screenReader } = useAdapters();
  const elementRef = useRef<Text>(null);
  useEffect(() => {
    const timeout = setTimeout(() => {
      if (elementRef.current) screenReader.focusElement(elementRef.current);
    }, DURATION_MS.sheet);
    return () => clearTimeout(timeout);
  }, [screenReader]);
  return elementRef;
}
