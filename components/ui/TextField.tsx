import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { InlineMessage } from './InlineMessage';
import { InputFrame, useInputThemeProps } from './InputFrame';
import { useFieldHandle, type FieldHandle } from './useFieldHandle';

type TextFieldProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  /** Keeps `label` for screen readers only, for a field whose placeholder says the same. */
  isLabelHidden?: boolean;
  error?: string;
  onBlur?: () => void;
  ref?: Ref<FieldHandle>;
};

export function TextField({
  label,
  isLabelHidden = false,
  error,
  onBlur,
  ref,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const themeProps = useInputThemeProps();
  const inputRef = useFieldHandle(ref);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <FieldLabel text={label} />}
      <InputFrame isFocused={isFocused} hasError={error !== undefined}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error}
          returnKeyType="done"
          {...themeProps}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, { color: colors.text }, style]}
        />
      </InputFrame>
      {error !== undefined && <InlineMessage phrase={error} />}
    </View>
  );
}

/** The visible label above an input. Screen readers get the name from the input itself. */
export function FieldLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText aria-hidden variant="label" color="textSecondary">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { minHeight: 46, padding: SPACING.md, fontFamily: TEXT_VARIANTS.body.fontFamily, fontSize: 16 },
});
