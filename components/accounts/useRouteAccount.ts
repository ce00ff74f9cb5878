import { useLocalSearchParams } from 'expo-router';

import { useAppSelector } from '@/hooks/useStore';
import type { Account } from '@/lib/domain/schema';
import { selectAccounts } from '@/lib/store/selectors';

/** Returns the account that the route's `id` parameter names, if it exists. */
export function useRouteAccount(): Account | undefined {
  const { id } = useLocalSearchParams();
  return useAppSelector(selectAccounts).find((account) => account.id === id);
}
