import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { RowGroup } from '@/components/ui/RowGroup';
import { StepIntro } from '@/components/ui/StepIntro';
import { useAdapters } from '@/hooks/useAdapters';

import { LayoutExamples } from './LayoutExamples';
import { usePickBalanceFile, type NamedFile } from './usePickBalanceFile';

export function FileStep({ onPick }: { onPick: (namedFile: NamedFile) => void }): ReactElement {
  const { haptics } = useAdapters();
  const pickBalanceFile = usePickBalanceFile();
  const [error, setError] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  async function chooseFile(): Promise<void> {
    setError(null);
    setIsBusy(true);
    const result = await pickBalanceFile();
    setIsBusy(false);
    if (result?.ok) {
      onPick(result.value);
    } else if (result) {
      haptics.playHaptic('error');
      setError(result.error);
    }
  }

  const footer = (
    <>
      {error !== null && <InlineMessage phrase={error} />}
      <ActionButton label="Choose a CSV file" icon="document-outline" isBusy={isBusy} onPress={chooseFile} />
    </>
  );
  return (
    <FormScreen title="Import" footer={footer}>
      <StepIntro
        title="Bring your history"
        message="Tallymoon reads the spreadsheet you already keep, in your own layout."
      />
      <LayoutExamples />
      <RowGroup>
        <GroupedRow
          icon="download-outline"
          title="Save it as CSV UTF-8"
          subtitle="Look under Save As, Export or Download in your spreadsheet app."
        />
        <GroupedRow
          icon="eye-outline"
          title="Check it first"
          subtitle="You see every account and month before anything changes."
        />
      </RowGroup>
    </FormScreen>
  );
}
