import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { useDialogs } from '@/components/ui/useDialogs';
import { SPACING } from '@/constants/layout';
import type { StoredState } from '@/lib/domain/storedState';

import { DataCard, type DeviceData } from './DataCard';
import { describeMissingMonths, describeRecords } from './describeLedger';
import { FlowStep } from './FlowStep';

type ReviewBackupStepProps = {
  backup: StoredState;
  deviceData: DeviceData;
  onRestore: () => Promise<void>;
  onBack: () => void;
};

export function ReviewBackupStep({
  backup,
  deviceData,
  onRestore,
  onBack,
}: ReviewBackupStepProps): ReactElement {
  const { confirmAction } = useDialogs();
  const isDeviceEmpty = deviceData === 'empty';
  const deviceLedger = typeof deviceData === 'string' ? null : deviceData.ledger;
  const warning = deviceLedger && describeMissingMonths(deviceLedger, backup.ledger);

  async function replaceData(): Promise<void> {
    const replacedData = deviceLedger ? describeRecords(deviceLedger) : 'the unreadable data';
    const isConfirmed = await confirmAction({
      icon: 'swap-horizontal-outline',
      title: 'Replace all data?',
      message: `Everything on this phone is replaced: ${replacedData}. This cannot be undone.`,
      confirmLabel: 'Replace all data',
      isDestructive: true,
    });
    if (isConfirmed) await onRestore();
  }

  return (
    <FlowStep
      flow="restore"
      title="Check the backup"
      message={
        isDeviceEmpty
          ? 'Restoring brings its balances, goals and settings to this phone.'
          : 'Restoring replaces the balances, goals and settings on this phone. The lock stays as it is.'
      }
      dismissal="back"
      onDismiss={onBack}
      footer={<ActionButton label="Restore this backup" onPress={isDeviceEmpty ? onRestore : replaceData} />}
    >
      {warning !== null && <InlineMessage phrase={warning} tone="warning" />}
      <View style={styles.cards}>
        <DataCard icon="document-lock-outline" title="The backup" data={backup} />
        <DataCard icon="phone-portrait-outline" title="This phone" data={deviceData} />
      </View>
    </FlowStep>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
