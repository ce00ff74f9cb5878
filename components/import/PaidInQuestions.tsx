import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PaidInField } from '@/components/entry/PaidInField';
import { AppText } from '@/components/ui/AppText';
import { Footnote } from '@/components/ui/Footnote';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/layout';

import type { PaidInForm } from './usePaidInForm';

export function PaidInQuestions({ form }: { form: PaidInForm }): ReactElement | null {
  const { control, paidInFields, focusNextField } = form;
  if (paidInFields.length === 0) return null;
  return (
    <>
      <SectionHeading title="What did you pay in?" />
      <RowGroup>
        {paidInFields.map(({ fieldName, seriesName }) => (
          <View key={fieldName} style={styles.row}>
            <AppText variant="row">{seriesName}</AppText>
            <Controller
              control={control}
              name={fieldName}
              render={({ field, fieldState }) => (
                <PaidInField
                  {...field}
                  accountName={seriesName}
                  period="each month"
                  labelSuffix=" each month"
                  error={fieldState.error?.message}
                  onSubmit={() => focusNextField(fieldName)}
                />
              )}
            />
          </View>
        ))}
      </RowGroup>
      <Footnote phrase="An average is enough. Left empty, every change in value counts as price effect, not as saving." />
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: 14, paddingVertical: SPACING.md },
});
