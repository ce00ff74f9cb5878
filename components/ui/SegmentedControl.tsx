import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useAdapters } from '@/hooks/useAdapters';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

/** `label` is the accessible name, if `text` alone is not clear. */
export type Segment<Value> = { value: Value; text: string; label?: string };

type SegmentedControlProps<Value> = {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const { haptics } = useAdapters();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <TouchTarget
            key={segment.text}
            role="radio"
            aria-checked={isSelected}
            label={segment.label ?? segment.text}
            onPress={() => {
              haptics.playHaptic('selection');
              onChange(segment.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.surfaceRaised }]}>
              <AppText variant="label" color={isSelected ? 'text' : 'textMuted'} style={styles.text}>
                {segment.text}
              </AppText>
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  target: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  segment: {
    minHeight: 32,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.sheet,
  },
  text: { textAlign: 'center' },
});
