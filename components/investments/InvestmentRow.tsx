import type { ReactElement } from 'react';

import { GroupedRow } from '@/components/ui/GroupedRow';
import type { IconName } from '@/components/ui/Icon';
import type { InvestmentStat } from '@/lib/domain/calculateInvestmentHistory';

import { describePaidIn } from './describePortfolio';

type InvestmentRowProps = {
  icon: IconName;
  title: string;
  /** Undefined until there is a balance. */
  stat: InvestmentStat | undefined;
  onPress: () => void;
};

export function InvestmentRow({ stat, ...rowProps }: InvestmentRowProps): ReactElement {
  return (
    <GroupedRow
      {...rowProps}
      subtitle={stat ? describePaidIn(stat.paidIn) : 'No balance yet'}
      value={stat && { amount: stat.marketEffect, isExact: true, isSigned: true }}
      detail={stat && 'price effect'}
    />
  );
}
