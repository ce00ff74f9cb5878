import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCsvExport } from '@/components/export/useCsvExport';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAdapters } from '@/hooks/useAdapters';

import { AppearanceRow } from './AppearanceRow';
import { CurrencyRow } from './CurrencyRow';
import { DeleteDataRow } from './DeleteDataRow';
import { LockRow } from './LockRow';
import { ReferenceDayRow } from './ReferenceDayRow';
import { ReminderRow } from './ReminderRow';

export function SettingsScreen(): ReactElement {
  const { device } = useAdapters();
  const exportCsv = useCsvExport();
  return (
    <StackScreen title="Settings">
      <SectionHeading title="Every month" />
      <RowGroup>
        <ReferenceDayRow />
        <ReminderRow />
      </RowGroup>
      <SectionHeading title="This app" />
      <RowGroup>
        <LockRow />
        <AppearanceRow />
        <CurrencyRow />
      </RowGroup>
      <SectionHeading title="Your data" />
      <RowGroup>
        <GroupedRow
          icon="key-outline"
          title="Create encrypted backup"
          subtitle="For moving to a new phone"
          onPress={() => router.navigate('/backup')}
        />
        <GroupedRow
          icon="refresh-outline"
          title="Restore from a backup"
          onPress={() => router.navigate('/restore')}
        />
        <GroupedRow icon="share-outline" title="Export CSV" onPress={exportCsv} />
        <GroupedRow
          icon="grid-outline"
          title="Import a spreadsheet"
          onPress={() => router.navigate('/import')}
        />
      </RowGroup>
      <SectionHeading title="About" />
      <RowGroup>
        <GroupedRow
          icon="information-circle-outline"
          title="Disclaimer"
          onPress={() => router.navigate('/disclaimer')}
        />
        <GroupedRow
          icon="moon-outline"
          title="Version"
          value={device.getAppVersion()}
          valueColor="textMuted"
        />
      </RowGroup>
      <RowGroup>
        <DeleteDataRow />
      </RowGroup>
    </StackScreen>
  );
}
