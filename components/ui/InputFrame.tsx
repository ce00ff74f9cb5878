import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { useActiveColorScheme, useColors } from '@/hooks/useColors';

type InputFrameProps = {
  isFocused: boolean;
  hasError: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The background and the focus or error outline of a text input. */
export function InputFrame({ isFocused, hasError, style, children }: InputFrameProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.surfaceRaised, borderColor: colors.border },
        isFocused && { borderColor: colors.text },
        hasError && { borderColor: colors.danger },
        style,
      ]}
    >
      {children}
    </View>
  );
}

/** Returns the theme-dependent props that all text inputs share. */
export function useInputThemeProps(): TextInputProps {
  const colors = useColors();
  return {
    keyboardAppearance: useActiveColorScheme(),
    placeholderTextColor: colors.textMuted,
    cursorColor: colors.accent,
  };
}

const styles = StyleSheet.create({
  frame: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.input,
    overflow: 'hidden',
  },
});
