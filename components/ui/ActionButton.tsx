import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { SEMIBOLD } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TouchTarget, type PressHandler } from './TouchTarget';

/** Keeps most labels on one line, so that fixed buttons leave room for the content that scrolls. */
const MAX_FONT_SCALE = 1.5;

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; text: ColorName }> = {
  primary: { background: 'button', text: 'buttonText' },
  secondary: { background: 'surfaceRaised', text: 'text' },
  destructive: { background: 'surfaceRaised', text: 'danger' },
  plain: { text: 'textSecondary' },
};

type ActionButtonProps = {
  label: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
};

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ActionButtonProps): ReactElement {
  const colors = useColors();
  const { background, text } = VARIANT_COLORS[variant];
  return (
    <TouchTarget
      label={label}
      onPress={() => !isBusy && onPress()}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <AppText
        variant="button"
        color={text}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.label, variant !== 'primary' && SEMIBOLD]}
      >
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
