import { useAdapters } from '@/hooks/useAdapters';
import { useToast } from '@/hooks/useToast';

/** Returns a function that shows the device's own authentication and resolves to whether it succeeded. */
export function useOwnerAuthentication(): () => Promise<boolean> {
  const { biometrics } = useAdapters();
  const showToast = useToast();
  return async () => {
    const isOwner = (await biometrics.authenticateDeviceOwner('Set a new Tallymoon PIN')) === 'success';
    if (!isOwner) showToast('Your phone did not confirm that it is you. Nothing was changed.', 'error');
    return isOwner;
  };
}
