import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useAdapters } from '@/hooks/useAdapters';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TouchTarget, type PressHandler } from './TouchTarget';

type ChipProps = { text: string; icon?: IconName; isChecked?: boolean };

/** A static label in the shape of a chip. */
export function Chip({ text, icon, isChecked = false }: ChipProps): ReactElement {
  const colors = useColors();
  const color = isChecked ? 'background' : 'text';
  return (
    <View style={[styles.chip, { backgroundColor: isChecked ? colors.text : colors.surfaceRaised }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="label" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

type ChipButtonProps = ChipProps & {
  /** The accessible name, if `text` alone is not clear. */
  label?: string;
  onPress: PressHandler;
};

/** A small button. With `isChecked` it is a checkbox. */
export function ChipButton({ label, onPress, ...chipProps }: ChipButtonProps): ReactElement {
  const { haptics } = useAdapters();
  return (
    <TouchTarget
      role={chipProps.isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={chipProps.isChecked}
      label={label ?? chipProps.text}
      onPress={() => {
        haptics.playHaptic('selection');
        return onPress();
      }}
      style={styles.target}
    >
      <Chip {...chipProps} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  text: { flexShrink: 1 },
});
