import { useEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AmountField } from '@/components/ui/AmountField';
import { ChipButton } from '@/components/ui/ChipButton';
import { FieldRow } from '@/components/ui/FieldRow';
import { InlineMessage } from '@/components/ui/InlineMessage';
import type { FieldHandle } from '@/components/ui/useFieldHandle';
import { useFormatter } from '@/hooks/useFormatter';
import type { DatedAmount } from '@/lib/domain/getEntryContext';
import type { Month } from '@/lib/domain/schema';

import {
  hasNegativeSign,
  isBlank,
  readAmount,
  toAmountInput,
  toggleSign,
  type AmountInput,
  type AmountKind,
} from './amountInput';
import { describePossibleTypo, describeReference, formatNearbyMonth } from './entryText';

const SIGN_LABELS: Partial<Record<AmountKind, string>> = {
  checking: 'Overdrawn',
  credit_card: 'In credit',
  total: 'Below zero',
};
const CHIP_WIDTH = 58;
const TYPO_DEBOUNCE_MS = 1200;

/** A `Controller`'s `field` with its error. */
export type AmountInputProps = {
  value: AmountInput;
  error?: string;
  onChange: (value: AmountInput) => void;
  onBlur: () => void;
  /** Moves to the next field. */
  onSubmit?: () => void;
  ref: Ref<FieldHandle>;
};

type AmountRowProps = AmountInputProps & {
  title: string;
  kind: AmountKind;
  month: Month;
  /** The amount of another month, shown as a hint and offered for repeating. */
  reference?: DatedAmount | null;
  children?: ReactNode;
};

/** A balance or income field with its hint, its repeat or sign control, and its question about a likely typo. */
export function AmountRow({
  title,
  kind,
  month,
  reference,
  value,
  error,
  onChange,
  onBlur,
  onSubmit,
  ref,
  children,
}: AmountRowProps): ReactElement {
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const amount = readAmount(value, kind, formatter.decimalSeparator);
  const isNegative = hasNegativeSign(value, kind, formatter.decimalSeparator);
  const signLabel = SIGN_LABELS[kind];

  // A half-typed amount is always too small, so the question waits for a pause or for the field to be left.
  const [debouncedAmount, setDebouncedAmount] = useState(amount);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedAmount(amount), TYPO_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [amount]);
  const typoQuestion =
    reference && amount !== null && amount === debouncedAmount
      ? describePossibleTypo(kind, { month, amount }, reference)
      : null;

  return (
    <FieldRow
      title={title}
      hint={reference ? describeReference(reference, month, formatter) : undefined}
      error={error}
      footer={
        <>
          {typoQuestion !== null && <InlineMessage tone="warning" phrase={typoQuestion} />}
          {children}
        </>
      }
    >
      {(reference || signLabel) && (
        // The width is reserved, so that the first keystroke does not move the field to another line.
        <View style={[styles.chipSlot, { minWidth: CHIP_WIDTH * fontScale }]}>
          {reference && isBlank(value) ? (
            <ChipButton
              text="Same"
              label={`${title}: same as ${formatNearbyMonth(reference.month, month)}`}
              onPress={() => onChange(toAmountInput(reference.amount, formatter))}
            />
          ) : (
            signLabel && (
              <ChipButton
                text={isNegative || (kind === 'credit_card' && error) ? signLabel : '+/−'}
                label={`${title} ${signLabel.toLowerCase()}`}
                isChecked={isNegative}
                onPress={() => onChange(toggleSign(value, kind, formatter))}
              />
            )
          )}
        </View>
      )}
      <AmountField
        ref={ref}
        label={kind === 'income' ? title : `${title} balance`}
        value={value.text}
        error={error}
        returnKeyType={onSubmit ? 'next' : 'done'}
        onChangeText={(text) => onChange({ ...value, text })}
        onSubmitEditing={onSubmit}
        onBlur={() => {
          setDebouncedAmount(amount);
          onBlur();
        }}
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  chipSlot: { alignItems: 'flex-end' },
});
