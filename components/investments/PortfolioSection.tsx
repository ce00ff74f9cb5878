import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CardHeadline } from '@/components/ui/CardHeadline';
import { Chip } from '@/components/ui/ChipButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SummaryText } from '@/components/ui/SummaryText';
import { Surface } from '@/components/ui/Surface';
import { ACCOUNT_KINDS } from '@/constants/accountKinds';
import { useAppSelector } from '@/hooks/useStore';
import type { Account } from '@/lib/domain/schema';
import { formatRecentMonth } from '@/lib/format/formatMonth';
import { selectInvestmentHistory, type Portfolio } from '@/lib/store/accountSelectors';
import { selectCurrentMonth } from '@/lib/store/selectors';

import { describePortfolio } from './describePortfolio';
import { InvestmentFigures } from './InvestmentFigures';
import { InvestmentRow } from './InvestmentRow';

const LABELS = {
  investment: { value: 'Value', list: 'By account, past' },
  property: { value: 'Property value', list: 'By property, past' },
};

export function PortfolioSection({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const currentMonth = useAppSelector(selectCurrentMonth);
  const { kind, accounts, history, latestStat } = portfolio;
  return (
    <>
      <SummaryText phrase={describePortfolio(portfolio, currentMonth)} />
      <Surface>
        <CardHeadline
          label={`${LABELS[kind].value} · ${formatRecentMonth(latestStat.month, currentMonth)}`}
          value={{ amount: latestStat.value, isExact: true }}
          badge={<Chip text="Past" />}
        />
        <InvestmentFigures history={history} />
      </Surface>
      <SectionHeading title={LABELS[kind].list} />
      <RowGroup>
        {accounts.map((account) => (
          <PortfolioAccountRow key={account.id} account={account} />
        ))}
      </RowGroup>
    </>
  );
}

function PortfolioAccountRow({ account }: { account: Account }): ReactElement {
  const history = useAppSelector((state) => selectInvestmentHistory(state, account));
  const isArchived = account.archivedFromMonth !== null;
  return (
    <InvestmentRow
      icon={isArchived ? 'archive-outline' : ACCOUNT_KINDS[account.kind].icon}
      title={isArchived ? `${account.name} · archived` : account.name}
      stat={history.at(-1)}
      onPress={() => router.navigate({ pathname: '/account/[id]', params: { id: account.id } })}
    />
  );
}
