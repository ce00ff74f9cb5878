import { useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { useAdapters } from '@/hooks/useAdapters';

export type FieldHandle = { focus(): void };

/**
 * Returns the ref for a text input and exposes a handle through `handleRef`. react-hook-form calls its `focus`
 * on the first invalid field, which moves the screen reader there as well as the cursor.
 */
export function useFieldHandle(handleRef: Ref<FieldHandle> | undefined): RefObject<TextInput | null> {
  const { screenReader } = useAdapters();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(
    handleRef,
    () => ({
      focus(): void {
        if (!inputRef.current) return;
        inputRef.current.focus();
        screenReader.focusElement(inputRef.current);
      },
    }),
    [screenReader],
  );
  return inputRef;
}
