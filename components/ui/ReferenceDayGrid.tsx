import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useAdapters } from '@/hooks/useAdapters';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useColors } from '@/hooks/useColors';
import { LAST_DAY_OF_MONTH, MAX_REFERENCE_DAY } from '@/lib/domain/schema';
import { formatReferenceDay } from '@/lib/format/formatMonth';

import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

const REFERENCE_DAYS = [...range(1, MAX_REFERENCE_DAY + 1), LAST_DAY_OF_MONTH];
const CELL_PADDING = 3;

type ReferenceDayGridProps = { selectedDay: number; onSelect: (day: number) => void };

export function ReferenceDayGrid({ selectedDay, onSelect }: ReferenceDayGridProps): ReactElement {
  const colors = useColors();
  const { haptics } = useAdapters();
  const { fontScale } = useWindowDimensions();
  const hasSevenColumns = useCardWidth() + 2 * SPACING.lg >= 7 * MIN_TOUCH_SIZE * fontScale;
  return (
    <View role="radiogroup" aria-label="Reference day" style={styles.grid}>
      {REFERENCE_DAYS.map((day) => {
        const isSelected = day === selectedDay;
        const isLastDay = day === LAST_DAY_OF_MONTH;
        const label = `${formatReferenceDay(day)} of the month`;
        return (
          <TouchTarget
            key={day}
            role="radio"
            aria-checked={isSelected}
            label={label}
            onPress={() => {
              haptics.playHaptic('selection');
              onSelect(day);
            }}
            style={[styles.cell, hasSevenColumns && styles.narrowCell, isLastDay && styles.fullWidthCell]}
          >
            <View
              style={[styles.day, { backgroundColor: isSelected ? colors.button : colors.surfaceRaised }]}
            >
              <AppText
                variant={isLastDay ? 'row' : 'rowAmount'}
                color={isSelected ? 'buttonText' : 'text'}
                style={styles.text}
              >
                {isLastDay ? label : day}
              </AppText>
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '20%', padding: CELL_PADDING },
  narrowCell: { width: '14.28%' },
  fullWidthCell: { width: '100%' },
  day: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: RADIUS.input },
  text: { textAlign: 'center' },
});
