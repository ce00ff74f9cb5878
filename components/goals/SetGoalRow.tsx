import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { GroupedRow } from '@/components/ui/GroupedRow';

export function SetGoalRow(): ReactElement {
  return (
    <GroupedRow
      icon="flag-outline"
      title="Set a goal"
      subtitle="See when you would reach it"
      onPress={() => router.navigate('/goal-form')}
    />
  );
}
