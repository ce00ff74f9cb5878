import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AmountRow } from '@/components/entry/AmountRow';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import type { Month } from '@/lib/domain/schema';

import type { ConvertForm } from './convertSchema';

type DraftBalanceRowProps = { form: ConvertForm; index: number; month: Month; isTotalKept: boolean };

export function DraftBalanceRow({ form, index, month, isTotalKept }: DraftBalanceRowProps): ReactElement {
  const { control, getValues, setFocus } = form;
  const { field, fieldState } = useController({ control, name: `accounts.${index}.balance` });
  const { value: isOutsideTotal, onChange: setIsOutsideTotal } = useController({
    control,
    name: `accounts.${index}.isOutsideTotal`,
  }).field;
  const { name, kind } = getValues(`accounts.${index}`);
  const isLast = index === getValues('accounts').length - 1;
  return (
    <AmountRow
      {...field}
      title={name}
      kind={kind}
      month={month}
      error={fieldState.error?.message}
      onSubmit={isLast ? undefined : () => setFocus(`accounts.${index + 1}.balance`)}
    >
      {isTotalKept && (
        <TouchTarget
          role="checkbox"
          aria-checked={!isOutsideTotal}
          label={`${name} was in my total`}
          onPress={() => setIsOutsideTotal(!isOutsideTotal)}
          style={styles.checkbox}
        >
          <Icon
            name={isOutsideTotal ? 'square-outline' : 'checkbox'}
            color={isOutsideTotal ? 'textMuted' : 'accent'}
          />
          <AppText variant="secondary" color="textSecondary">
            Was in my total
          </AppText>
        </TouchTarget>
      )}
    </AmountRow>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: SPACING.sm,
    // Offsets the invisible part of the touch target.
    marginVertical: -SPACING.sm,
  },
});
