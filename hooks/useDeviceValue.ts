import { useCallback, useEffect, useState } from 'react';

import { useAppStateChange } from './useAppStateChange';

/**
 * Reads a value that the user can change in the system settings, on mount and on each return to the
 * foreground. The value is undefined until a read succeeds. `readValue` must be a stable function.
 */
export function useDeviceValue<Value>(
  readValue: () => Promise<Value>,
): [value: Value | undefined, refreshValue: () => Promise<void>] {
  const [value, setValue] = useState<Value>();
  const refreshValue = useCallback(() => readValue().then(setValue, () => undefined), [readValue]);

  useEffect(() => {
    void refreshValue();
  }, [refreshValue]);
  useAppStateChange((status) => {
    if (status === 'active') void refreshValue();
  });

  return [value, refreshValue];
}
