import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FormScreen } from '@/components/ui/FormScreen';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SummaryText } from '@/components/ui/SummaryText';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useSaveChange } from '@/hooks/useSaveChange';
import { useAppSelector } from '@/hooks/useStore';
import { redeemGoal, type Redemption } from '@/lib/domain/goalChanges';
import type { Goal } from '@/lib/domain/schema';
import { emphasizeText } from '@/lib/format/phrase';
import { saveLedger } from '@/lib/store/saveThunks';
import { selectCurrentMonth, selectLedger } from '@/lib/store/selectors';

import { GoalAmountRow } from './GoalAmountRow';
import { createRedemptionFormSchema } from './goalFormSchemas';
import { RedemptionMonthField } from './RedemptionMonthField';

const TRANSFER_QUESTION = 'Where did the money go?';

export function RedemptionForm({ goal }: { goal: Goal }): ReactElement {
  const { decimalSeparator, formatInput } = useFormatter();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const isCurrentMonthEntered = useAppSelector(selectLedger).entries.some(
    ({ month }) => month === currentMonth,
  );
  const saveChange = useSaveChange();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createRedemptionFormSchema(decimalSeparator)),
    defaultValues: {
      amount: formatInput(goal.target),
      month: isCurrentMonthEntered ? null : currentMonth,
      isTransfer: false,
    },
  });
  const { leaveForm } = useDiscardGuard(formState.isDirty);

  async function saveRedemption(redemption: Redemption): Promise<void> {
    const saveThunk = saveLedger((ledger) => redeemGoal(ledger, goal.id, redemption));
    if (await saveChange(saveThunk, 'Goal marked redeemed')) leaveForm();
  }

  return (
    <FormScreen
      title="Mark redeemed"
      footer={<ActionButton label="Save" onPress={handleSubmit(saveRedemption)} />}
    >
      <SummaryText phrase={['What you spent on ', emphasizeText(goal.name), ' still counts as saved.']} />
      <GoalAmountRow
        control={control}
        name="amount"
        label="Amount spent"
        hint={['Target: ', { amount: goal.target, isExact: true }]}
      />
      <RedemptionMonthField
        control={control}
        minMonth={goal.startMonth}
        isCurrentMonthEntered={isCurrentMonthEntered}
      />
      <SectionHeading title={TRANSFER_QUESTION} />
      <Controller
        control={control}
        name="isTransfer"
        render={({ field }) => (
          <View role="radiogroup" aria-label={TRANSFER_QUESTION}>
            <RowGroup>
              <ChoiceRow
                title="It left my accounts"
                subtitle="Such as for a trip or a laptop"
                isChecked={!field.value}
                onPress={() => field.onChange(false)}
              />
              <ChoiceRow
                title="Into something tracked here"
                subtitle="Such as a house or paying off a debt"
                isChecked={field.value}
                onPress={() => field.onChange(true)}
              />
            </RowGroup>
          </View>
        )}
      />
    </FormScreen>
  );
}
