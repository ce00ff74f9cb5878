import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

import { getMaxFontScale } from './getMaxFontScale';

export type AppTextProps = TextProps & { variant?: TextVariant; color?: ColorName; ref?: Ref<Text> };

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const variantStyle = TEXT_VARIANTS[variant];
  const text = typeof textProps.children === 'string' ? textProps.children : '';
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(text, variant)}
      {...textProps}
      style={[variantStyle, { color: colors[color] }, style]}
    />
  );
}
