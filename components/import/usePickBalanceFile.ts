import type { Question } from '@/components/ui/QuestionDialog';
import { useDialogs } from '@/components/ui/useDialogs';
import { useAdapters } from '@/hooks/useAdapters';
import { useAppSelector } from '@/hooks/useStore';
import { parseBalanceCsv } from '@/lib/csv/parseBalanceCsv';
import type { AmbiguousDate, DateOrder } from '@/lib/csv/rows/dateCells';
import { decodeCsv } from '@/lib/csv/rows/decodeCsv';
import type { BalanceFile } from '@/lib/csv/series/series';
import { formatCalendarDay } from '@/lib/format/formatMonth';
import { pickFileBytes } from '@/lib/pickFileBytes';
import type { Result } from '@/lib/result';
import { selectCurrentMonth, selectSettings } from '@/lib/store/selectors';

export type NamedFile = { fileName: string; file: BalanceFile };

/** Returns a function that picks and parses a CSV file. It resolves to null if the user cancels. */
export function usePickBalanceFile(): () => Promise<Result<NamedFile> | null> {
  const { files } = useAdapters();
  const { askQuestion } = useDialogs();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const { referenceDay, areAmountsHidden } = useAppSelector(selectSettings);

  return async () => {
    const pickedFile = await pickFileBytes(files);
    if (!pickedFile?.ok) return pickedFile;
    const text = decodeCsv(pickedFile.value.bytes);
    if (!text.ok) return text;

    const options = { currentMonth, referenceDay, areAmountsHidden };
    let file = parseBalanceCsv(text.value, options);
    if (!file.ok && file.ambiguousDate) {
      const dateOrder = await askQuestion(createDateQuestion(file.ambiguousDate));
      if (!dateOrder) return null;
      file = parseBalanceCsv(text.value, { ...options, dateOrder });
    }
    return file.ok ? { ok: true, value: { fileName: pickedFile.value.name, file } } : file;
  };
}

function createDateQuestion({ text, dayFirst, monthFirst }: AmbiguousDate): Question<DateOrder> {
  return {
    icon: 'calendar-outline',
    title: `Which date is ${text}?`,
    message: 'The dates in this file can be read in two ways. Your answer applies to all of them.',
    answers: [
      { value: 'dayFirst', label: formatCalendarDay(dayFirst) },
      { value: 'monthFirst', label: formatCalendarDay(monthFirst) },
    ],
  };
}
