import type { ReactElement } from 'react';

import { GroupedRow } from '@/components/ui/GroupedRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';

export function RateExplanation(): ReactElement {
  return (
    <>
      <SectionHeading title="How it works" />
      <RowGroup>
        <GroupedRow
          title="Adjusted saving"
          subtitle="The change in your net worth, minus the price effect, plus what you spent on goals. The first balance of an account that you already had is left out. The table is rounded so that each month adds up."
        />
        <GroupedRow
          title="The best-fit line"
          subtitle="Each dot is all your adjusted saving up to that month. Your rate is how far the straight line closest to the dots moves in one month."
        />
        <GroupedRow
          title="The range"
          subtitle="Months differ, so the rate is an estimate. Nine times out of ten, a range like this contains your true average. It tends to narrow as you record more months."
        />
      </RowGroup>
    </>
  );
}
