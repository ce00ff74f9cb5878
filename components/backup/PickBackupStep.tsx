import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';

import { FlowStep } from './FlowStep';

type PickBackupStepProps = { error?: string; onPick: () => Promise<void>; onClose: () => void };

export function PickBackupStep({ error, onPick, onClose }: PickBackupStepProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);

  async function pickFile(): Promise<void> {
    setIsPicking(true);
    await onPick();
    setIsPicking(false);
  }

  return (
    <FlowStep
      flow="restore"
      icon="refresh-outline"
      title="Choose your backup"
      message="You see what it holds before anything on this phone changes."
      dismissal="close"
      onDismiss={onClose}
      footer={
        <>
          {error !== undefined && <InlineMessage phrase={error} />}
          <ActionButton label="Choose a file" isBusy={isPicking} onPress={pickFile} />
        </>
      }
    >
      <SectionHeading title="What you need" />
      <RowGroup>
        <GroupedRow
          icon="document-lock-outline"
          title="The backup file"
          subtitle="Named “tallymoon-backup” with a date"
        />
        <GroupedRow
          icon="key-outline"
          title="Its recovery code"
          subtitle="The 24 characters you wrote down"
        />
      </RowGroup>
    </FlowStep>
  );
}
