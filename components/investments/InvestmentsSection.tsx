import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ACCOUNT_KINDS } from '@/constants/accountKinds';
import { useAppSelector } from '@/hooks/useStore';
import { selectPortfolios } from '@/lib/store/accountSelectors';

import { PORTFOLIO_TITLES } from './describePortfolio';
import { InvestmentRow } from './InvestmentRow';

/** Home's link to Investments. */
export function InvestmentsSection(): ReactElement | null {
  const portfolios = useAppSelector(selectPortfolios);
  if (portfolios.length === 0) return null;
  return (
    <>
      <SectionHeading title="Price changes, past" />
      <RowGroup>
        {portfolios.map(({ kind, latestStat }) => (
          <InvestmentRow
            key={kind}
            icon={ACCOUNT_KINDS[kind].icon}
            title={PORTFOLIO_TITLES[kind]}
            stat={latestStat}
            onPress={() => router.navigate('/investments')}
          />
        ))}
      </RowGroup>
    </>
  );
}
