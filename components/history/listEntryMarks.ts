import type { ColorName } from '@/constants/colors';
import type { EntryItem } from '@/lib/domain/listHistoryYears';
import { describeGap } from '@/lib/format/describeGap';
import { formatList } from '@/lib/format/formatList';

export type EntryMark = { text: string; color: ColorName };

/** Returns the lines below a month's name. The user's note is last. */
export function listEntryMarks({ stat, redeemedGoals }: EntryItem): EntryMark[] {
  const marks: EntryMark[] = [];
  function addMark(text: string, color: ColorName = 'textMuted'): void {
    marks.push({ text, color });
  }

  if (stat.elapsedMonths > 1) addMark(describeGap(stat));
  if (stat.isTotalOnly) addMark('Total only');
  if (stat.carriedAccountIds.length > 0) addMark(`${stat.carriedAccountIds.length} carried over`, 'warning');
  if (redeemedGoals.length > 0) addMark(`${formatList(redeemedGoals.map((goal) => goal.name))} redeemed`);
  if (stat.note !== '') addMark(stat.note, 'textSecondary');
  return marks;
}
