import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';

import { GoalEditor } from './GoalEditor';
import { useRouteGoal } from './goalRoutes';

export function GoalFormScreen(): ReactElement {
  const { id, summary } = useRouteGoal();
  if (id !== undefined && !summary) return <MissingRecordScreen recordType="Goal" />;
  return <GoalEditor key={id} goal={summary?.goal} />;
}
