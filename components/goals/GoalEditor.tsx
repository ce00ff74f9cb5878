import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { ActionButton } from '@/components/ui/ActionButton';
import { Footnote } from '@/components/ui/Footnote';
import { FormScreen } from '@/components/ui/FormScreen';
import { Surface } from '@/components/ui/Surface';
import { TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormatter } from '@/hooks/useFormatter';
import { useSaveChange } from '@/hooks/useSaveChange';
import { useAppSelector } from '@/hooks/useStore';
import { addGoal, editGoal, type GoalFields } from '@/lib/domain/goalChanges';
import type { Goal } from '@/lib/domain/schema';
import { saveLedger } from '@/lib/store/saveThunks';
import { selectCurrentMonth } from '@/lib/store/selectors';

import { GoalAmountRow } from './GoalAmountRow';
import { createGoalFormSchema } from './goalFormSchemas';
import { GoalPreview } from './GoalPreview';
import { StartMonthField } from './StartMonthField';

/** Edits `goal`, or adds a goal if it is undefined. */
export function GoalEditor({ goal }: { goal?: Goal }): ReactElement {
  const { crypto } = useAdapters();
  const { decimalSeparator, formatInput } = useFormatter();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const saveChange = useSaveChange();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createGoalFormSchema(decimalSeparator)),
    defaultValues: goal
      ? { name: goal.name, target: formatInput(goal.target), startMonth: goal.startMonth }
      : { name: '', target: '', startMonth: currentMonth },
  });
  const { leaveForm } = useDiscardGuard(formState.isDirty);
  const isRedeemed = goal?.state === 'redeemed';

  async function submitGoal(fields: GoalFields): Promise<void> {
    const saveThunk = saveLedger((ledger) =>
      goal ? editGoal(ledger, goal.id, fields) : addGoal(ledger, crypto.createId(), fields),
    );
    if (await saveChange(saveThunk, 'Goal saved')) leaveForm();
  }

  return (
    <FormScreen
      title={goal ? 'Edit goal' : 'New goal'}
      footer={<ActionButton label="Save" onPress={handleSubmit(submitGoal)} />}
    >
      <Surface>
        <Controller
          control={control}
          name="name"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label="Name"
              placeholder="Emergency fund"
              returnKeyType={isRedeemed ? 'done' : 'next'}
              submitBehavior={isRedeemed ? 'blurAndSubmit' : 'submit'}
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
              onSubmitEditing={() => setFocus('target')}
            />
          )}
        />
      </Surface>
      {isRedeemed ? (
        <Footnote phrase="This goal is redeemed. To change its target or start month, undo redeeming first." />
      ) : (
        <>
          <GoalAmountRow control={control} name="target" label="Target amount" />
          <StartMonthField control={control} />
          <GoalPreview control={control} goal={goal} />
        </>
      )}
      {goal?.state === 'reached' && (
        <Footnote phrase="If you change the target or the start month, Tallymoon checks again whether this goal is reached." />
      )}
    </FormScreen>
  );
}
