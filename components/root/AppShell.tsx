import type { ReactElement, ReactNode } from 'react';

import { LockGate } from '@/components/lock/LockGate';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { ToastProvider } from '@/components/ui/ToastProvider';
import type { Settings } from '@/lib/domain/schema';

import { DisplayProvider } from './DisplayProvider';

type AppShellProps = { settings: Settings; onErase: () => Promise<boolean>; children: ReactNode };

/** Everything that surrounds a screen. It needs no store, so the recovery screen has it too. */
export function AppShell({ settings, onErase, children }: AppShellProps): ReactElement {
  return (
    <DisplayProvider settings={settings}>
      <LockGate lockMode={settings.lockMode} onErase={onErase}>
        <ToastProvider>
          <OverlayProvider>{children}</OverlayProvider>
        </ToastProvider>
      </LockGate>
    </DisplayProvider>
  );
}
