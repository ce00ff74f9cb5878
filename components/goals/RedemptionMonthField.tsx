import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { MonthField } from '@/components/ui/MonthField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useHeadingHandle } from '@/components/ui/useHeadingHandle';
import { useAppSelector } from '@/hooks/useStore';
import { addMonths } from '@/lib/domain/month';
import type { Month } from '@/lib/domain/schema';
import { formatMonthName } from '@/lib/format/formatMonth';
import { selectCurrentMonth } from '@/lib/store/selectors';

import type { RedemptionFormControl } from './goalFormSchemas';

type RedemptionMonthFieldProps = {
  control: RedemptionFormControl;
  minMonth: Month;
  /** The entry may be older than the spending, so the field first asks whether it shows it. */
  isCurrentMonthEntered: boolean;
};

/** Asks for the first month whose balances show the spending. */
export function RedemptionMonthField({
  control,
  minMonth,
  isCurrentMonthEntered,
}: RedemptionMonthFieldProps): ReactElement {
  const currentMonth = useAppSelector(selectCurrentMonth);
  const {
    field: { ref, value: month, onChange },
    fieldState: { error },
  } = useController({ control, name: 'month' });
  const headingRef = useHeadingHandle(ref);

  const nextMonth = addMonths(currentMonth, 1);
  const question = isCurrentMonthEntered ? 'Do your balances show it yet?' : 'When do your balances show it?';
  return (
    <>
      <SectionHeading ref={headingRef} title={question} />
      {error?.message !== undefined && <InlineMessage phrase={error.message} />}
      {isCurrentMonthEntered && (
        <View role="radiogroup" aria-label={question}>
          <RowGroup>
            <ChoiceRow
              title={`Yes, ${formatMonthName(currentMonth)} shows it`}
              subtitle={`I spent it before recording ${formatMonthName(currentMonth)}`}
              isChecked={month !== null && month <= currentMonth}
              onPress={() => onChange(currentMonth)}
            />
            <ChoiceRow
              title={`No, ${formatMonthName(nextMonth)} will show it`}
              subtitle={`I spent it after recording ${formatMonthName(currentMonth)}`}
              isChecked={month === nextMonth}
              onPress={() => onChange(nextMonth)}
            />
          </RowGroup>
        </View>
      )}
      {month !== null && (
        <MonthField
          label="First month that shows it"
          caption="First balances after spending"
          month={month}
          minMonth={minMonth}
          maxMonth={nextMonth}
          onChange={onChange}
        />
      )}
    </>
  );
}
