import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { DetailRow } from '@/components/ui/DetailRow';
import { Footnote } from '@/components/ui/Footnote';
import { FormScreen } from '@/components/ui/FormScreen';
import { RowGroup } from '@/components/ui/RowGroup';
import { StepIntro } from '@/components/ui/StepIntro';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppSelector } from '@/hooks/useStore';
import type { MonthPreview } from '@/lib/csv/merge/createImportPreview';
import { describeRateRange } from '@/lib/format/describeRange';
import { formatCount } from '@/lib/format/formatCount';
import { selectHasWriteFailed, selectMonthStats, selectSavingsRate } from '@/lib/store/selectors';

type DoneStepProps = { months: MonthPreview[]; onUndo: () => Promise<void> };

export function DoneStep({ months, onUndo }: DoneStepProps): ReactElement {
  const latestStat = useAppSelector(selectMonthStats).at(-1);
  const savingsRate = useAppSelector(selectSavingsRate);
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const monthCount = months.filter(({ isInFile }) => isInFile).length;
  const title = hasWriteFailed
    ? 'Imported, but not saved yet'
    : `${formatCount(monthCount, 'month')} imported`;
  useAnnouncement(title);

  const footer = (
    <>
      <ActionButton label="Go to Home" onPress={() => router.dismissTo('/')} />
      <ActionButton label="Undo import" variant="secondary" onPress={onUndo} />
    </>
  );
  return (
    <FormScreen title="Import" footer={footer}>
      <StepIntro
        icon={hasWriteFailed ? 'alert-circle-outline' : 'checkmark'}
        iconColor={hasWriteFailed ? 'warning' : 'accent'}
        title={title}
        message="You can change any month later in History."
      />
      <RowGroup>
        {latestStat && <DetailRow label="Net worth" value={{ amount: latestStat.netWorth, isExact: true }} />}
        {savingsRate && <DetailRow label="Saving per month" value={{ amount: savingsRate.rate }} />}
        {savingsRate && <DetailRow label="Likely range" value={describeRateRange(savingsRate)} />}
      </RowGroup>
      <Footnote phrase="You can undo the import until you leave this screen." />
    </FormScreen>
  );
}
