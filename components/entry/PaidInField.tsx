import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AmountField } from '@/components/ui/AmountField';
import { ChipButton } from '@/components/ui/ChipButton';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/hooks/useFormatter';

import { hasNegativeSign, toggleSign } from './amountInput';
import type { AmountInputProps } from './AmountRow';

/** The field moves below the control if it would leave the control less than this width. */
const MIN_CONTROL_WIDTH = 116;

type PaidInFieldProps = AmountInputProps & {
  accountName: string;
  /** The time that the amount covers, such as `since August`. */
  period: string;
  /** Distinguishes the input's accessible name from that of another field of the same account. */
  labelSuffix?: string;
};

/** An amount with a control that switches between paid in and withdrawn. */
export function PaidInField({
  accountName,
  period,
  labelSuffix = '',
  value,
  error,
  onChange,
  onBlur,
  onSubmit,
  ref,
}: PaidInFieldProps): ReactElement {
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const isWithdrawn = hasNegativeSign(value, 'paidIn', formatter.decimalSeparator);
  const direction = isWithdrawn ? 'Withdrawn' : 'Paid in';
  return (
    <>
      <View style={styles.line}>
        <View style={[styles.control, { flexBasis: MIN_CONTROL_WIDTH * fontScale }]}>
          <ChipButton
            icon="swap-vertical"
            text={`${direction} ${period}`}
            label={`${accountName}: ${direction} ${period}. Switch to ${isWithdrawn ? 'paid in' : 'withdrawn'}`}
            onPress={() => onChange(toggleSign(value, 'paidIn', formatter))}
          />
        </View>
        <AmountField
          ref={ref}
          label={`${accountName} ${direction.toLowerCase()}${labelSuffix}`}
          value={value.text}
          error={error}
          returnKeyType="next"
          onChangeText={(text) => onChange({ ...value, text })}
          onBlur={onBlur}
          onSubmitEditing={onSubmit}
        />
      </View>
      {error !== undefined && <InlineMessage phrase={error} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  control: { maxWidth: '100%', flexGrow: 1, alignItems: 'flex-start' },
});
