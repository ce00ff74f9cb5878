import { createContext, useContext } from 'react';

export const IsLockedContext = createContext(false);

/** Returns true while the calling component is under the lock screen. */
export function useIsLocked(): boolean {
  return useContext(IsLockedContext);
}
