import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { selectIsOnboarded } from '@/lib/store/selectors';

export function UnknownRouteRedirect(): ReactElement {
  return <Redirect href={useAppSelector(selectIsOnboarded) ? '/' : '/onboarding'} />;
}
