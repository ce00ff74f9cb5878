import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { useAdapters } from '@/hooks/useAdapters';
import { useColors } from '@/hooks/useColors';

import { GroupedRow, type GroupedRowProps } from './GroupedRow';

const THUMB_SIZE = 26;
const THUMB_OFFSET = 20;
const TRACK_PADDING = 2;

type SwitchRowProps = Pick<GroupedRowProps, 'icon' | 'title' | 'subtitle'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
};

/** A switch in a `RowGroup`. The whole row is its touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { haptics } = useAdapters();
  return (
    <GroupedRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => {
        haptics.playHaptic('selection');
        return onChange(!isOn);
      }}
    />
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  const transitionDuration = useReducedMotion() ? 0 : DURATION_MS.entrance;
  const trackStyle: CSSStyle<ViewStyle> = {
    backgroundColor: isOn ? colors.button : colors.border,
    transitionProperty: 'backgroundColor',
    transitionDuration,
  };
  const thumbStyle: CSSStyle<ViewStyle> = {
    backgroundColor: isOn ? colors.switchThumb : colors.textMuted,
    transform: [{ translateX: isOn ? THUMB_OFFSET : 0 }, { scale: isOn ? 1 : 0.75 }],
    transitionProperty: ['transform', 'backgroundColor'],
    transitionDuration,
  };
  return (
    <Animated.View style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.round,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.round },
});
