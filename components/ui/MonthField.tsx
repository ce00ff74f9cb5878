import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { MIN_MONTH } from '@/constants/limits';
import { useAdapters } from '@/hooks/useAdapters';
import { addMonths } from '@/lib/domain/month';
import type { Month } from '@/lib/domain/schema';
import { formatMonth } from '@/lib/format/formatMonth';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MonthPicker } from './MonthPicker';
import { useOverlay } from './OverlayProvider';
import { Surface } from './Surface';
import { TouchTarget } from './TouchTarget';

type MonthFieldProps = {
  /** Names the field for screen readers and titles its picker. */
  label: string;
  month: Month;
  caption?: string;
  minMonth?: Month;
  maxMonth: Month;
  onChange: (month: Month) => void;
};

export function MonthField({
  label,
  month,
  caption,
  minMonth = MIN_MONTH,
  maxMonth,
  onChange,
}: MonthFieldProps): ReactElement {
  const { haptics, screenReader } = useAdapters();
  const showOverlay = useOverlay();

  function changeMonth(nextMonth: Month): void {
    if (nextMonth === month || nextMonth < minMonth || nextMonth > maxMonth) return;
    haptics.playHaptic('selection');
    screenReader.announceText(formatMonth(nextMonth));
    onChange(nextMonth);
  }

  async function pickMonth(): Promise<void> {
    const pickedMonth = await showOverlay<Month>((close) => (
      <MonthPicker title={label} month={month} minMonth={minMonth} maxMonth={maxMonth} onClose={close} />
    ));
    if (pickedMonth) changeMonth(pickedMonth);
  }

  return (
    <Surface style={styles.field}>
      <IconButton
        isPlain
        icon="chevron-back"
        label="Previous month"
        isDisabled={month <= minMonth}
        onPress={() => changeMonth(addMonths(month, -1))}
      />
      <TouchTarget
        label={`${label}: ${formatMonth(month)}`}
        accessibilityHint={caption}
        onPress={pickMonth}
        style={styles.label}
      >
        <View style={styles.titleRow}>
          <AppText variant="row" style={[styles.text, styles.title]}>
            {formatMonth(month)}
          </AppText>
          <Icon name="calendar-outline" size={16} color="textMuted" />
        </View>
        {caption !== undefined && (
          <AppText variant="secondary" color="textMuted" style={styles.text}>
            {caption}
          </AppText>
        )}
      </TouchTarget>
      <IconButton
        isPlain
        icon="chevron-forward"
        label="Next month"
        isDisabled={month >= maxMonth}
        onPress={() => changeMonth(addMonths(month, 1))}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: SPACING.sm },
  label: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  title: { fontSize: 16 },
  text: { flexShrink: 1, textAlign: 'center' },
});
