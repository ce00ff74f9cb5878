import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { TouchTarget, type PressHandler } from './TouchTarget';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  color?: ColorName;
  /** Omits the round background. */
  isPlain?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isPlain = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <TouchTarget
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, !isPlain && { backgroundColor: colors.surfaceRaised }]}
    >
      <Icon name={icon} color={color} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
