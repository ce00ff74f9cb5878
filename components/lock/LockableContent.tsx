import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { InertView } from '@/components/ui/InertView';
import { AdaptersContext, useAdapters } from '@/hooks/useAdapters';
import { IsLockedContext } from '@/hooks/useIsLocked';
import type { Adapters } from '@/lib/adapters';

/** No view can cover an announcement or Android's native date picker, so both are disabled while locked. */
function createLockedAdapters(adapters: Adapters): Adapters {
  return {
    ...adapters,
    screenReader: { announceText: () => undefined, focusElement: () => undefined },
    datePicker: { ...adapters.datePicker, Picker: () => null },
  };
}

/** Keeps `children` mounted while `isLocked`, so that drafts survive, but without input or spoken output. */
export function LockableContent({
  isLocked,
  children,
}: {
  isLocked: boolean;
  children: ReactNode;
}): ReactElement {
  const adapters = useAdapters();
  const lockedAdapters = useMemo(() => createLockedAdapters(adapters), [adapters]);

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    // A deep link can open a form that focuses its first field.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [isLocked]);

  return (
    <IsLockedContext value={isLocked}>
      <AdaptersContext value={isLocked ? lockedAdapters : adapters}>
        <InertView isInert={isLocked}>{children}</InertView>
      </AdaptersContext>
    </IsLockedContext>
  );
}
