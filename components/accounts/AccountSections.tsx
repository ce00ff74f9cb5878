import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { ChipButton } from '@/components/ui/ChipButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { hasMarketValue, isLiability } from '@/lib/domain/account';

import { AccountRow } from './AccountRow';
import { SortableAccountList } from './SortableAccountList';

/** Groups `summaries` into assets, liabilities and archived accounts. */
export function AccountSections({
  summaries,
  ...listProps
}: ComponentProps<typeof SortableAccountList>): ReactElement {
  const archivedSummaries = summaries.filter(({ account }) => account.archivedFromMonth !== null);
  const activeSummaries = summaries.filter(({ account }) => account.archivedFromMonth === null);
  const assets = activeSummaries.filter(({ account }) => !isLiability(account.kind));
  const liabilities = activeSummaries.filter(({ account }) => isLiability(account.kind));
  const investmentsLink = summaries.some(({ account }) => hasMarketValue(account.kind)) && (
    <ChipButton icon="trending-up" text="Investments" onPress={() => router.navigate('/investments')} />
  );
  return (
    <>
      {assets.length > 0 && (
        <>
          <SectionHeading title="What you have" action={investmentsLink} />
          <SortableAccountList summaries={assets} {...listProps} />
        </>
      )}
      {liabilities.length > 0 && (
        <>
          <SectionHeading title="What you owe" />
          <SortableAccountList summaries={liabilities} {...listProps} />
        </>
      )}
      {archivedSummaries.length > 0 && (
        <>
          <SectionHeading title="Archived" />
          <RowGroup>
            {archivedSummaries.map((summary) => (
              <AccountRow key={summary.account.id} summary={summary} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
