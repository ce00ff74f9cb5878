import { useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import type { Text } from 'react-native';

import { useAdapters } from '@/hooks/useAdapters';

import type { FieldHandle } from './useFieldHandle';

/** `useFieldHandle` for a field without a text input: `focus` moves the screen reader to its heading. */
export function useHeadingHandle(handleRef: Ref<FieldHandle> | undefined): RefObject<Text | null> {
  const { screenReader } = useAdapters();
  const headingRef = useRef<Text>(null);
  useImperativeHandle(
    handleRef,
    () => ({
      focus(): void {
        if (headingRef.current) screenReader.focusElement(headingRef.current);
      },
    }),
    [screenReader],
  );
  return headingRef;
}
