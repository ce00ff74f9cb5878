import { useMemo, useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { closeScreen } from '@/components/ui/closeScreen';
import { FormScreen } from '@/components/ui/FormScreen';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAppSelector } from '@/hooks/useStore';
import { createImportPlan } from '@/lib/csv/merge/createImportPlan';
import { createImportPreview } from '@/lib/csv/merge/createImportPreview';
import type { SeriesChoice } from '@/lib/csv/merge/importPlan';
import { selectLedger } from '@/lib/store/selectors';

import { BoundQuestions } from './BoundQuestions';
import { ConversionQuestion } from './ConversionQuestion';
import { DoneStep } from './DoneStep';
import { MonthSection } from './MonthSection';
import { PaidInQuestions } from './PaidInQuestions';
import { PreviewSummary } from './PreviewSummary';
import { ProceedsQuestions } from './ProceedsQuestions';
import { SeriesList } from './SeriesList';
import { TotalQuestion } from './TotalQuestion';
import { useImportActions } from './useImportActions';
import { usePaidInForm } from './usePaidInForm';
import type { NamedFile } from './usePickBalanceFile';

export function PreviewStep({ fileName, file, onBack }: NamedFile & { onBack: () => void }): ReactElement {
  // The preview and the undo both refer to the ledger as it was before the import.
  const [ledger] = useState(useAppSelector(selectLedger));
  const [initialPlan] = useState(() => createImportPlan(file, ledger));
  const [plan, setPlan] = useState(initialPlan);
  const { recordSource, isImported, saveImport, undoImport } = useImportActions(ledger);
  const preview = useMemo(
    () => createImportPreview(ledger, plan, recordSource),
    [ledger, plan, recordSource],
  );
  const paidInForm = usePaidInForm(plan, preview, saveImport);
  const isUpToDate = !preview.hasChanges && !paidInForm.isDirty && preview.problem === null;
  const hasAnswers = plan !== initialPlan || paidInForm.isDirty;
  const { confirmDiscard } = useDiscardGuard(!isImported && !isUpToDate && hasAnswers);
  useAndroidBack(isImported ? closeScreen : goBack);

  function updateChoice(newChoice: SeriesChoice): void {
    const choices = plan.choices.map((choice) => (choice.series === newChoice.series ? newChoice : choice));
    setPlan({ ...plan, choices });
  }

  async function goBack(): Promise<void> {
    if (await confirmDiscard()) onBack();
  }

  if (isImported) return <DoneStep months={preview.months} onUndo={undoImport} />;

  const footer = isUpToDate ? (
    <ActionButton label="Done" onPress={closeScreen} />
  ) : (
    <>
      {preview.problem !== null && <InlineMessage phrase={preview.problem} />}
      <ActionButton label="Import" isDisabled={preview.problem !== null} onPress={paidInForm.submitPlan} />
    </>
  );
  return (
    <FormScreen title="Check your import" dismissal="back" onDismiss={goBack} footer={footer}>
      <PreviewSummary fileName={fileName} plan={plan} preview={preview} />
      <TotalQuestion
        ledger={ledger}
        plan={plan}
        mismatch={preview.totalMismatch}
        onChange={(keepsTotal) => setPlan({ ...plan, keepsTotal })}
      />
      {preview.conversion?.isUnusual && (
        <ConversionQuestion
          conversion={preview.conversion}
          onChange={(outsideTotalNames) => setPlan({ ...plan, outsideTotalNames })}
        />
      )}
      <BoundQuestions ledger={ledger} plan={plan} onChange={updateChoice} />
      <ProceedsQuestions form={paidInForm} />
      <PaidInQuestions form={paidInForm} />
      <SeriesList ledger={ledger} plan={plan} onChange={updateChoice} />
      <MonthSection months={preview.months} omissions={file.omissions} />
    </FormScreen>
  );
}
