import { useState, type ReactElement, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { CHARACTER_WIDTH_RATIO, TEXT_VARIANTS } from '@/constants/typography';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { AMOUNT_MASK } from '@/lib/format/amountFormatter';
import { parseAmount } from '@/lib/format/parseAmount';

import { AppText } from './AppText';
import { InputFrame, useInputThemeProps } from './InputFrame';
import { useFieldHandle, type FieldHandle } from './useFieldHandle';

const { fontFamily, fontSize, fontVariant } = TEXT_VARIANTS.inputAmount;
const MIN_WIDTH = 128;
/** The largest scale at which the field fits beside a chip on a 390-point screen. */
const MAX_FONT_SCALE = 1.5;

type AmountFieldProps = Pick<TextInputProps, 'returnKeyType' | 'onSubmitEditing'> & {
  /** The accessible name. The row around the field shows the visible label and the error. */
  label: string;
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  ref?: Ref<FieldHandle>;
};

/**
 * An input that widens with its amount. While it is not focused, an overlay shows the amount with grouping.
 * The text itself stays as typed, because deleting the last digit of "14,205" would turn it into 14.20.
 */
export function AmountField({
  label,
  value,
  error,
  onBlur,
  ref,
  returnKeyType = 'done',
  ...inputProps
}: AmountFieldProps): ReactElement {
  const colors = useColors();
  const themeProps = useInputThemeProps();
  const { currencySymbol, decimalSeparator, formatNumber, isHidden } = useFormatter();
  const systemFontScale = useWindowDimensions().fontScale;
  const maxTextWidth = useCardWidth() - SPACING.lg - SPACING.md;
  const hasLargeText = useHasLargeText();
  const inputRef = useFieldHandle(ref);
  const [isFocused, setIsFocused] = useState(false);

  const amount = parseAmount(value, decimalSeparator);
  const unparsedText = isHidden && value !== '' ? AMOUNT_MASK : value;
  const formattedText = amount.ok ? formatNumber(amount.value, { isExact: true }) : unparsedText;
  const symbolLength = currencySymbol.length + 0.5;
  const textLength = Math.max(value.length, formattedText.length);
  const fittedScale = maxTextWidth / ((symbolLength + textLength) * fontSize * CHARACTER_WIDTH_RATIO);
  const maxFontScale = Math.max(1, Math.min(fittedScale, MAX_FONT_SCALE));
  const fontScale = Math.min(systemFontScale, maxFontScale);
  const characterWidth = fontSize * fontScale * CHARACTER_WIDTH_RATIO;
  const symbolWidth = SPACING.lg + symbolLength * characterWidth;
  const width = Math.max(MIN_WIDTH * fontScale, symbolWidth + textLength * characterWidth + SPACING.md);

  return (
    <InputFrame
      isFocused={isFocused}
      hasError={error !== undefined}
      style={[styles.frame, { width }, hasLargeText && styles.growing]}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error}
        value={isHidden && !isFocused ? formattedText : value}
        inputMode="decimal"
        returnKeyType={returnKeyType}
        submitBehavior={returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'}
        autoComplete="off"
        // On Android, a right-aligned single-line input keeps a drag from scrolling the form.
        multiline={Platform.OS === 'android'}
        maxFontSizeMultiplier={maxFontScale}
        {...themeProps}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, { color: colors.text, paddingLeft: symbolWidth }]}
      />
      <View aria-hidden style={[styles.overlay, !isFocused && { backgroundColor: colors.surfaceRaised }]}>
        <AppText variant="inputAmount" color="textMuted" maxFontSizeMultiplier={maxFontScale}>
          {currencySymbol}
        </AppText>
        {!isFocused && (
          <AppText
            variant="inputAmount"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale}
            style={styles.formattedText}
          >
            {formattedText}
          </AppText>
        )}
      </View>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  growing: { flexGrow: 1 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: SPACING.md,
    textAlign: 'right',
    fontFamily,
    fontSize,
    fontVariant,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'none',
  },
  formattedText: { flexShrink: 1 },
});
