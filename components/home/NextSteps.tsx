import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { openEntry } from '@/components/entry/openEntry';
import { SetGoalRow } from '@/components/goals/SetGoalRow';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useAppSelector } from '@/hooks/useStore';
import { findActiveTotal } from '@/lib/domain/account';
import { addMonths } from '@/lib/domain/month';
import { selectLedger, selectSavingsRate } from '@/lib/store/selectors';

/** The ways to get further, shown until the savings rate is available. */
export function NextSteps(): ReactElement | null {
  const { accounts, entries, goals } = useAppSelector(selectLedger);
  if (useAppSelector(selectSavingsRate)) return null;

  const [firstEntry] = entries;
  const hasChange = entries.length > 1;
  const hasTotal = findActiveTotal(accounts) !== undefined;
  return (
    <>
      <SectionHeading title={firstEntry ? 'See it sooner' : 'Already keeping track?'} />
      <RowGroup>
        {firstEntry && (
          <GroupedRow
            icon="calendar-outline"
            title="Add earlier months"
            subtitle="From your bank statements"
            onPress={() => openEntry(addMonths(firstEntry.month, -1))}
          />
        )}
        <GroupedRow
          icon="grid-outline"
          title="Import a spreadsheet"
          subtitle="Bring the history you already keep"
          onPress={() => router.navigate('/import')}
        />
      </RowGroup>
      {firstEntry && (hasChange || hasTotal || goals.length === 0) && (
        <>
          <SectionHeading title="When you like" />
          <RowGroup>
            {hasChange && (
              <GroupedRow
                icon="calculator-outline"
                title="See the calculation so far"
                subtitle="What you saved in each month"
                onPress={() => router.navigate('/rate')}
              />
            )}
            {hasTotal && (
              <GroupedRow
                icon="wallet-outline"
                title="Split your total into accounts"
                subtitle="Earlier months stay as they are"
                onPress={() => router.navigate('/convert')}
              />
            )}
            {goals.length === 0 && <SetGoalRow />}
          </RowGroup>
        </>
      )}
    </>
  );
}
