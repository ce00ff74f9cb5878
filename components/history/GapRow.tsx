import type { ReactElement } from 'react';

import { openEntry } from '@/components/entry/openEntry';
import { Chip } from '@/components/ui/ChipButton';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { IconBadge, MonthBadge } from '@/components/ui/IconBadge';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useHasMonthBadge } from '@/hooks/useHasMonthBadge';
import type { GapItem } from '@/lib/domain/listHistoryYears';
import { addMonths, getYear } from '@/lib/domain/month';
import { formatMonth, formatMonthName, formatShortMonth } from '@/lib/format/formatMonth';
import type { Phrase } from '@/lib/format/phrase';

export function GapRow({ item }: { item: GapItem }): ReactElement {
  const { month, monthCount } = item;
  const hasBadge = useHasMonthBadge();
  const hasLargeText = useHasLargeText();
  return (
    <GroupedRow
      leading={hasBadge && <MonthBadge month={month} isGap />}
      title={describePeriod(item)}
      titleColor="textMuted"
      subtitle={monthCount === 1 ? 'No entry' : `No entry for ${monthCount} months`}
      trailing={hasLargeText ? <IconBadge icon="add" /> : <Chip icon="add" text="Add" />}
      accessibilityHint={`Adds ${formatMonth(month)}`}
      onPress={() => openEntry(month)}
    />
  );
}

function describePeriod({ month, monthCount }: GapItem): Phrase {
  if (monthCount === 1) return { text: formatMonthName(month), spoken: formatMonth(month) };
  const firstMonth = addMonths(month, 1 - monthCount);
  const formatBound = getYear(firstMonth) === getYear(month) ? formatMonthName : formatShortMonth;
  return {
    text: `${formatBound(firstMonth)} to ${formatBound(month)}`,
    spoken: `${formatMonth(firstMonth)} to ${formatMonth(month)}`,
  };
}
