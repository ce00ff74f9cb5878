import type { ReactElement, ReactNode } from 'react';

import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { ToastProvider } from '@/components/ui/ToastProvider';
import type { Settings } from '@/lib/domain/schema';

import { DisplayProvider } from './DisplayProvider';

/** Everything that surrounds a screen. It needs no store, so the recovery screen has it too. */
export function AppShell({ settings, children }: { settings: Settings; children: ReactNode }): ReactElement {
  return (
    <DisplayProvider settings={settings}>
      <ToastProvider>
        <OverlayProvider>{children}</OverlayProvider>
      </ToastProvider>
    </DisplayProvider>
  );
}
