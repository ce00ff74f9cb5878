import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { TEXT_VARIANTS } from '@/constants/typography';

export type CodeValues = { code: string };

type CodeFieldProps = { control: Control<CodeValues>; label: string; onSubmit: () => void };

/** A field for a recovery code or one of its groups, without the keyboard's corrections and suggestions. */
export function CodeField({ control, label, onSubmit }: CodeFieldProps): ReactElement {
  return (
    <Controller
      control={control}
      name="code"
      render={({ field, fieldState, formState }) => (
        <TextField
          ref={field.ref}
          label={label}
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={formState.isSubmitting ? undefined : () => onSubmit()}
          error={fieldState.error?.message}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
          style={styles.input}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: TEXT_VARIANTS.inputAmount.fontFamily },
});
