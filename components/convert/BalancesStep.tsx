import type { ReactElement } from 'react';

import { describeReferenceDay } from '@/components/entry/entryText';
import { Footnote } from '@/components/ui/Footnote';
import { FormScreen } from '@/components/ui/FormScreen';
import { MonthField } from '@/components/ui/MonthField';
import { RowGroup } from '@/components/ui/RowGroup';
import { StepIntro } from '@/components/ui/StepIntro';
import type { PressHandler } from '@/components/ui/TouchTarget';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAppSelector } from '@/hooks/useStore';
import { keepsEarlierTotal } from '@/lib/domain/convertTotal';
import type { Ledger, Month } from '@/lib/domain/schema';
import { formatRecentMonth } from '@/lib/format/formatMonth';
import { selectCurrentMonth, selectSettings } from '@/lib/store/selectors';

import { ConvertFooter, TotalComparison } from './ConvertTotals';
import type { ConvertForm } from './convertSchema';
import { DraftBalanceRow } from './DraftBalanceRow';

type BalancesStepProps = {
  form: ConvertForm;
  ledger: Ledger;
  totalId: string;
  month: Month;
  onMonthChange: (month: Month) => void;
  onBack: () => void;
  onSave: PressHandler;
};

export function BalancesStep({
  form,
  ledger,
  totalId,
  month,
  onMonthChange,
  onBack,
  onSave,
}: BalancesStepProps): ReactElement {
  const currentMonth = useAppSelector(selectCurrentMonth);
  const { referenceDay } = useAppSelector(selectSettings);
  useAndroidBack(onBack);

  const latestEntry = ledger.entries.at(-1);
  const latestBalance = latestEntry?.balances[totalId];
  const oldTotal = latestBalance && { month: latestEntry.month, amount: latestBalance.amount };
  const isTotalKept = keepsEarlierTotal(ledger, month);
  const monthName = formatRecentMonth(month, currentMonth);
  return (
    <FormScreen
      title="Split your total"
      dismissal="back"
      onDismiss={onBack}
      footer={<ConvertFooter form={form} oldTotal={oldTotal} onSave={onSave} />}
    >
      <StepIntro
        title="Enter their balances"
        message={
          month === latestEntry?.month
            ? `They replace your total for ${monthName}.`
            : `They become your entry for ${monthName}.`
        }
      />
      <MonthField
        label="Month"
        month={month}
        caption={describeReferenceDay(month, referenceDay)}
        minMonth={latestEntry?.month}
        maxMonth={currentMonth}
        onChange={onMonthChange}
      />
      <RowGroup>
        {form.getValues('accounts').map(({ name }, index) => (
          <DraftBalanceRow key={name} form={form} index={index} month={month} isTotalKept={isTotalKept} />
        ))}
      </RowGroup>
      {oldTotal && (
        <TotalComparison form={form} oldTotal={oldTotal} month={month} isTotalKept={isTotalKept} />
      )}
      {isTotalKept && (
        <Footnote phrase="The difference counts toward your savings rate. Deselect any account that your total left out, so that its balance is not taken for saving." />
      )}
    </FormScreen>
  );
}
