import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAddAccount } from '@/components/accounts/useAddAccount';
import { openEntry } from '@/components/entry/openEntry';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { IconBadge } from '@/components/ui/IconBadge';
import { StackScreen } from '@/components/ui/StackScreen';
import { SummaryText } from '@/components/ui/SummaryText';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useStore';
import { hasMarketValue } from '@/lib/domain/account';
import { selectPortfolios } from '@/lib/store/accountSelectors';
import { selectAccounts, selectMonthStats } from '@/lib/store/selectors';

import { PORTFOLIO_TITLES } from './describePortfolio';
import { PortfolioSection } from './PortfolioSection';

export function InvestmentsScreen(): ReactElement {
  const portfolios = useAppSelector(selectPortfolios);
  const monthStats = useAppSelector(selectMonthStats);
  if (portfolios.length === 0) return <EmptyInvestmentsScreen />;

  return (
    <StackScreen title="Investments">
      {portfolios.map((portfolio, index) => (
        <Fragment key={portfolio.kind}>
          {index > 0 && (
            <AppText role="heading" variant="heading" style={styles.heading}>
              {PORTFOLIO_TITLES[portfolio.kind]}
            </AppText>
          )}
          <PortfolioSection portfolio={portfolio} />
        </Fragment>
      ))}
      <Footnote phrase="This is a look back. Price changes are left out of your savings rate and your goals." />
      {monthStats.some((stat) => stat.emptyPaidInAccountIds.length > 0) && (
        <Footnote phrase="Where you left “paid in” empty, the whole change counts as price effect." />
      )}
    </StackScreen>
  );
}

function EmptyInvestmentsScreen(): ReactElement {
  const addAccount = useAddAccount();
  const hasAccount = useAppSelector(selectAccounts).some(
    (account) => hasMarketValue(account.kind) && account.archivedFromMonth === null,
  );
  return (
    <StackScreen title="Investments">
      <SummaryText phrase="You have not recorded an investment or property yet." />
      <EmptyState
        illustration={<IconBadge icon="trending-up-outline" color="marketEffect" isLarge />}
        title="Paid in, or price changes?"
        message="Record a fund, a pension or a home to see what you paid in apart from what prices did."
      >
        {hasAccount ? (
          <ActionButton label="Record balances" onPress={() => openEntry()} />
        ) : (
          <ActionButton label="Add an account" icon="add" onPress={addAccount} />
        )}
      </EmptyState>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.lg, marginBottom: -SPACING.xs },
});
