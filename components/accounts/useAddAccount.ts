import { router } from 'expo-router';

import { useAppSelector } from '@/hooks/useStore';
import { findActiveTotal } from '@/lib/domain/account';
import { selectAccounts } from '@/lib/store/selectors';

/** Returns a function that opens the account form, or the conversion while a total is active. */
export function useAddAccount(): () => void {
  const total = findActiveTotal(useAppSelector(selectAccounts));
  return () => router.navigate(total ? '/convert' : '/account-form');
}
