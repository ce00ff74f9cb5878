import {
  createContext,
  Fragment,
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import { InertView } from './InertView';

/** Shows a sheet or dialog and resolves to the value that it passes to `close`, or undefined if dismissed. */
type ShowOverlay = <Value>(
  renderOverlay: (close: (value?: Value) => void) => ReactNode,
) => Promise<Value | undefined>;

const OverlayContext = createContext<ShowOverlay | null>(null);

export function useOverlay(): ShowOverlay {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}

/** Shows one overlay at a time. Overlays are ordinary views, because a native modal would cover the lock. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlay, setOverlay] = useState<{ id: number; content: ReactNode } | null>(null);
  const latestOverlayRef = useRef<{ id: number; close: () => void } | null>(null);

  const showOverlay = useCallback<ShowOverlay>((renderOverlay) => {
    Keyboard.dismiss();
    latestOverlayRef.current?.close();
    const id = (latestOverlayRef.current?.id ?? 0) + 1;
    return new Promise((resolve) => {
      const close: Parameters<typeof renderOverlay>[0] = (value) => {
        setOverlay((current) => (current?.id === id ? null : current));
        resolve(value);
      };
      latestOverlayRef.current = { id, close };
      setOverlay({ id, content: renderOverlay(close) });
    });
  }, []);

  return (
    <OverlayContext value={showOverlay}>
      <InertView isInert={overlay !== null}>{children}</InertView>
      {overlay && <Fragment key={overlay.id}>{overlay.content}</Fragment>}
    </OverlayContext>
  );
}
