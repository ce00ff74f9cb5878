import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated';

import { DURATION_MS, PRESS_SCALE } from '@/constants/motion';
import { useIsLocked } from '@/hooks/useIsLocked';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** While the promise that a handler returns is pending, further presses are ignored. */
export type PressHandler = () => unknown;

export type TouchTargetProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  /** The accessible name. */
  label: string;
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: it has a name, shows that it is pressed, and ignores a double tap. */
export function TouchTarget({ label, onPress, style, ...pressableProps }: TouchTargetProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const isLocked = useIsLocked();
  const isRunningRef = useRef(false);

  function handlePress(): void {
    // A hardware keyboard can reach a control that the lock screen covers.
    if (isLocked || isRunningRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isRunningRef.current = true;
    void result.finally(() => {
      isRunningRef.current = false;
    });
  }

  const pressStyle: CSSStyle<ViewStyle> = {
    transform: [{ scale: isPressed && !isMotionReduced ? PRESS_SCALE : 1 }],
    transitionProperty: 'transform',
    transitionDuration: DURATION_MS.press,
  };
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      {...pressableProps}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, pressStyle, isPressed && { opacity: 0.8 }, pressableProps.disabled && { opacity: 0.4 }]}
    />
  );
}
