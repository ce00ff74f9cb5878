import { useEffect } from 'react';

import { useAdapters } from './useAdapters';

/** Announces `text` to screen readers on mount and whenever it changes. iOS has no live regions. */
export function useAnnouncement(text: string): void {
  const { screenReader } = useAdapters();
  useEffect(() => {
    screenReader.announceText(text);
  }, [screenReader, text]);
}
