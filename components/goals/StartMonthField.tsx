import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { MonthField } from '@/components/ui/MonthField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useAppSelector } from '@/hooks/useStore';
import { addMonths, MONTHS_PER_YEAR } from '@/lib/domain/month';
import { selectCurrentMonth } from '@/lib/store/selectors';

import type { GoalFormControl } from './goalFormSchemas';

const MAX_FUTURE_MONTH_COUNT = 10 * MONTHS_PER_YEAR;

export function StartMonthField({ control }: { control: GoalFormControl }): ReactElement {
  const currentMonth = useAppSelector(selectCurrentMonth);
  const { field } = useController({ control, name: 'startMonth' });
  return (
    <>
      <SectionHeading title="Start month" />
      <MonthField
        label="Start month"
        caption="First month that counts"
        month={field.value}
        maxMonth={addMonths(currentMonth, MAX_FUTURE_MONTH_COUNT)}
        onChange={field.onChange}
      />
    </>
  );
}
