import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { closeScreen } from '@/components/ui/closeScreen';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { Ledger } from '@/lib/domain/schema';

import { CodeGrid } from './CodeGrid';
import { describeRecordedPeriod, describeRecords } from './describeLedger';
import { FlowStep } from './FlowStep';

type ShowCodeStepProps = { code: string; ledger: Ledger; onContinue: () => void };

export function ShowCodeStep({ code, ledger, onContinue }: ShowCodeStepProps): ReactElement {
  return (
    <FlowStep
      flow="backup"
      icon="key-outline"
      title="Write down your recovery&nbsp;code"
      message="Only this code opens the backup. It is shown once and is not stored anywhere."
      dismissal="close"
      onDismiss={closeScreen}
      footer={<ActionButton label="I have written it down" onPress={onContinue} />}
    >
      <CodeGrid code={code} />
      <SectionHeading title="In this backup" />
      <RowGroup>
        <GroupedRow
          icon="document-lock-outline"
          title={describeRecords(ledger)}
          subtitle={describeRecordedPeriod(ledger)}
        />
      </RowGroup>
    </FlowStep>
  );
}
