import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { getScreenOptions } from './getScreenOptions';

export function MainStack(): ReactElement {
  return <Stack screenOptions={getScreenOptions} />;
}
