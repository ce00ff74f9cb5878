import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/hooks/useStore';
import { applyGoalFields, createActiveGoal } from '@/lib/domain/goalChanges';
import { markGoalIfReached } from '@/lib/domain/markReachedGoals';
import type { Goal } from '@/lib/domain/schema';
import { summarizeGoal } from '@/lib/domain/summarizeGoal';
import { selectCurrentMonth, selectMonthStats, selectSavingsRate } from '@/lib/store/selectors';

import { createGoalFormSchema, type GoalFormControl } from './goalFormSchemas';
import { GoalRow } from './GoalRow';

type GoalPreviewProps = { control: GoalFormControl; goal?: Goal };

/** The goal as it would be after saving. It appears once the form's values are valid. */
export function GoalPreview({ control, goal }: GoalPreviewProps): ReactElement | null {
  const { decimalSeparator } = useFormatter();
  const monthStats = useAppSelector(selectMonthStats);
  const savingsRate = useAppSelector(selectSavingsRate);
  const currentMonth = useAppSelector(selectCurrentMonth);
  const { data: fields } = createGoalFormSchema(decimalSeparator).safeParse(useWatch({ control }));
  if (!fields) return null;

  const draftGoal = goal ? applyGoalFields(goal, fields) : createActiveGoal('preview', fields);
  const markedGoal = markGoalIfReached(draftGoal, monthStats);
  return (
    <>
      <SectionHeading title="Preview" />
      <RowGroup>
        <GoalRow summary={summarizeGoal(markedGoal, monthStats, savingsRate, currentMonth)} />
      </RowGroup>
    </>
  );
}
