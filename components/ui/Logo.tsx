import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

export function Logo({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label="Tallymoon" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d="M42.19 8.39A44 44 0 1 0 88.84 68.37A38 38 0 1 1 42.19 8.39Z" fill={colors.button} />
        <Path d="M50 56V44M65 56V32M80 56V20" stroke={colors.text} strokeWidth={8} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
