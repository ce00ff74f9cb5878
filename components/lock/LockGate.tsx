import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { Logo } from '@/components/ui/Logo';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { useAdapters } from '@/hooks/useAdapters';
import type { Settings } from '@/lib/domain/schema';

import { LockableContent } from './LockableContent';
import { LockScreen } from './LockScreen';
import { useLockState } from './useLockState';

type LockGateProps = {
  lockMode: Settings['lockMode'];
  /** Erases all data, for a user who has forgotten the PIN. Resolves to whether it was erased. */
  onErase: () => Promise<boolean>;
  children: ReactNode;
};

/** Mounts `children` after the first unlock, and covers them while the app is locked or not active. */
export function LockGate({ lockMode, onErase, children }: LockGateProps): ReactElement {
  const { screenCapture } = useAdapters();
  const isLockOn = lockMode !== 'off';
  const { isLocked, isAppActive, timeoutCount, releaseLock } = useLockState(isLockOn);
  const [isContentMounted, setIsContentMounted] = useState(!isLocked);
  const [eraseCount, setEraseCount] = useState(0);

  useEffect(() => {
    void screenCapture.setCaptureBlocked(isLockOn);
  }, [isLockOn, screenCapture]);

  function unlockApp(): void {
    setIsContentMounted(true);
    releaseLock();
  }

  async function eraseData(): Promise<boolean> {
    // Drafts and open dialogs hold amounts outside the store, so the content is remounted.
    setEraseCount((count) => count + 1);
    const isErased = await onErase();
    if (isErased) unlockApp();
    return isErased;
  }

  function handleBack(): void {
    // Android can destroy the activity on `exitApp`, which would discard the drafts under the lock.
    if (!isContentMounted) BackHandler.exitApp();
  }

  return (
    <>
      {isContentMounted && (
        <LockableContent key={eraseCount} isLocked={isLocked}>
          {children}
        </LockableContent>
      )}
      {isLocked && (
        <View
          role="dialog"
          accessibilityViewIsModal
          aria-label="Tallymoon is locked"
          style={StyleSheet.absoluteFill}
        >
          <ToastProvider key={timeoutCount}>
            <OverlayProvider>
              <LockScreen
                isBiometricOn={lockMode === 'biometric'}
                onUnlock={unlockApp}
                onErase={eraseData}
                onBack={handleBack}
              />
            </OverlayProvider>
          </ToastProvider>
        </View>
      )}
      {isLockOn && !isLocked && !isAppActive && <AppSwitcherCover />}
    </>
  );
}

function AppSwitcherCover(): ReactElement {
  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      <ScreenFrame hasGradient>
        <View style={styles.logo}>
          <Logo size={96} />
        </View>
      </ScreenFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
