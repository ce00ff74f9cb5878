import { range } from 'd3-array';
import { clamp } from 'date-fns/clamp';
import type { CSSProperties, ReactElement } from 'react';

import { COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { SEMIBOLD } from '@/constants/typography';
import type { DatePickerProps } from '@/lib/adapters';
import { createMonth, MONTHS_PER_YEAR } from '@/lib/domain/month';
import { formatMonthName } from '@/lib/format/formatMonth';

/** Replaces the system's date picker, which has no browser implementation, with two select elements. */
export function BrowserDatePicker({
  date,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
}: DatePickerProps): ReactElement {
  const colors = COLORS[colorScheme];
  const selectStyle: CSSProperties = {
    flex: 1,
    height: 52,
    border: `${SPACING.md}px solid transparent`,
    borderRadius: RADIUS.input,
    background: colors.surfaceRaised,
    color: colors.text,
    font: `16px ${SEMIBOLD.fontFamily}`,
    colorScheme,
  };

  function selectMonth(year: number, monthIndex: number): void {
    onChange(clamp(new Date(year, monthIndex, 15), { start: minimumDate, end: maximumDate }));
  }

  return (
    <div style={{ display: 'flex', gap: SPACING.sm }}>
      <select
        aria-label="Month"
        value={date.getMonth()}
        onChange={({ target }) => selectMonth(date.getFullYear(), Number(target.value))}
        style={selectStyle}
      >
        {range(MONTHS_PER_YEAR).map((monthIndex) => (
          <option key={monthIndex} value={monthIndex}>
            {formatMonthName(createMonth(date.getFullYear(), monthIndex + 1))}
          </option>
        ))}
      </select>
      <select
        aria-label="Year"
        value={date.getFullYear()}
        onChange={({ target }) => selectMonth(Number(target.value), date.getMonth())}
        style={selectStyle}
      >
        {range(maximumDate.getFullYear(), minimumDate.getFullYear() - 1, -1).map((year) => (
          <option key={year}>{year}</option>
        ))}
      </select>
    </div>
  );
}
