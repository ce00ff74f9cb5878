import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { AmountField } from '@/components/ui/AmountField';
import { FieldRow } from '@/components/ui/FieldRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Phrase } from '@/lib/format/phrase';

type GoalAmountRowProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: Phrase;
};

export function GoalAmountRow<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: GoalAmountRowProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <RowGroup>
      <FieldRow title={label} hint={hint} error={error?.message}>
        <AmountField ref={ref} label={label} value={value} error={error?.message} onChangeText={onChange} />
      </FieldRow>
    </RowGroup>
  );
}
