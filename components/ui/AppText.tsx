import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

/** Text stops growing at this size, as system titles do, so that single words still fit on a line. */
const MAX_SCALED_FONT_SIZE = 40;

export type AppTextProps = TextProps & { variant?: TextVariant; color?: ColorName; ref?: Ref<Text> };

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / variantStyle.fontSize}
      {...textProps}
      style={[variantStyle, { color: colors[color] }, style]}
    />
  );
}
