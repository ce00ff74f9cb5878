import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { DURATION_MS } from '@/constants/motion';
import { useColors } from '@/hooks/useColors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type ProgressRingProps = {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  color?: ColorName;
  children: ReactNode;
};

/** A decorative ring that draws in once. The text beside it states the progress. */
export function ProgressRing({
  fraction,
  size,
  color = 'accent',
  children,
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  const strokeWidth = size / 11;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  const drawnFraction = useSharedValue(0);
  useEffect(() => {
    drawnFraction.set(withTiming(fraction, { duration: DURATION_MS.draw }));
  }, [drawnFraction, fraction]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnFraction.get()),
  }));

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circleProps} stroke={colors.surfaceRaised} />
        {fraction > 0 && (
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
