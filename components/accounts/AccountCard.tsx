import type { ReactElement } from 'react';

import type { ChartPoint } from '@/components/chart/chartScale';
import { describeSeries } from '@/components/chart/describeSeries';
import { LineChart } from '@/components/chart/LineChart';
import { InvestmentFigures } from '@/components/investments/InvestmentFigures';
import { CardHeadline } from '@/components/ui/CardHeadline';
import { Chip } from '@/components/ui/ChipButton';
import { Surface } from '@/components/ui/Surface';
import { ACCOUNT_KINDS } from '@/constants/accountKinds';
import { useAppSelector } from '@/hooks/useStore';
import { hasMarketValue, isLiability } from '@/lib/domain/account';
import type { AccountStat } from '@/lib/domain/calculateAccountHistory';
import type { Account } from '@/lib/domain/schema';
import { formatRecentMonth } from '@/lib/format/formatMonth';
import { selectInvestmentHistory } from '@/lib/store/accountSelectors';
import { selectCurrentMonth } from '@/lib/store/selectors';

type AccountCardProps = { account: Account; history: AccountStat[]; latestStat: AccountStat };

export function AccountCard(props: AccountCardProps): ReactElement {
  const currentMonth = useAppSelector(selectCurrentMonth);
  const { account, latestStat } = props;
  return (
    <Surface>
      <CardHeadline
        label={`${ACCOUNT_KINDS[account.kind].label} · ${formatRecentMonth(latestStat.month, currentMonth)}`}
        value={{ amount: latestStat.amount, isExact: true }}
        badge={hasMarketValue(account.kind) && <Chip text="Past" />}
      />
      {hasMarketValue(account.kind) ? <MarketValueFigures {...props} /> : <BalanceChart {...props} />}
    </Surface>
  );
}

function MarketValueFigures({ account, latestStat }: AccountCardProps): ReactElement {
  const history = useAppSelector((state) => selectInvestmentHistory(state, account));
  return <InvestmentFigures history={history.filter(({ month }) => month <= latestStat.month)} />;
}

function BalanceChart({ account, history }: AccountCardProps): ReactElement | null {
  if (history.length < 2) return null;

  const color = isLiability(account.kind) ? 'textSecondary' : 'accent';
  const points = history.map(toChartPoint);
  return (
    <LineChart series={[{ kind: 'area', color, points }]} summary={describeSeries('Balance chart', points)} />
  );
}

function toChartPoint({ month, amount, change, isCarried }: AccountStat): ChartPoint {
  if (change === null) return { month, value: amount };
  const detail = isCarried ? 'Carried over' : ['Change ', { amount: change, isSigned: true }];
  return { month, value: amount, details: [detail] };
}
