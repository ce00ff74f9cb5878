import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { closeScreen } from '@/components/ui/closeScreen';
import { Footnote } from '@/components/ui/Footnote';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { RowGroup } from '@/components/ui/RowGroup';

import { FlowStep } from './FlowStep';

type ShareBackupStepProps = { fileName: string; onShare: () => Promise<void> };

export function ShareBackupStep({ fileName, onShare }: ShareBackupStepProps): ReactElement {
  return (
    <FlowStep
      flow="backup"
      icon="document-lock-outline"
      title="Keep the file safe"
      message="Tallymoon cannot tell whether it was saved. Check that it arrived, ideally somewhere other than this phone."
      dismissal="close"
      onDismiss={closeScreen}
      footer={<ActionButton label="Done" onPress={closeScreen} />}
    >
      <RowGroup>
        <GroupedRow icon="share-outline" title="Share again" subtitle={fileName} onPress={onShare} />
      </RowGroup>
      <Footnote phrase="On a new phone, choose “Restore a backup”, pick this file and type your code. Keep the code apart from the file." />
    </FlowStep>
  );
}
