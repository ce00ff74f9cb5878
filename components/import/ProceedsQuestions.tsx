import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { AmountField } from '@/components/ui/AmountField';
import { FieldRow } from '@/components/ui/FieldRow';
import { Footnote } from '@/components/ui/Footnote';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';

import type { PaidInForm } from './usePaidInForm';

export function ProceedsQuestions({ form }: { form: PaidInForm }): ReactElement | null {
  const { control, proceedsFields, focusNextField } = form;
  if (proceedsFields.length === 0) return null;
  return (
    <>
      <SectionHeading title="What did you sell it for?" />
      <RowGroup>
        {proceedsFields.map(({ fieldName, sale }) => (
          <Controller
            key={fieldName}
            control={control}
            name={fieldName}
            render={({ field, fieldState }) => (
              <FieldRow
                title={sale.series.name}
                hint={['Last value ', { amount: sale.lastValue, isExact: true }]}
                error={fieldState.error?.message}
              >
                <AmountField
                  ref={field.ref}
                  label={`${sale.series.name} sold for`}
                  value={field.value.text}
                  error={fieldState.error?.message}
                  returnKeyType="next"
                  onChangeText={(text) => field.onChange({ ...field.value, text })}
                  onBlur={field.onBlur}
                  onSubmitEditing={() => focusNextField(fieldName)}
                />
              </FieldRow>
            )}
          />
        ))}
      </RowGroup>
      <Footnote phrase="Left empty, it counts as sold at its last value. A gain or loss is price effect, not saving." />
    </>
  );
}
