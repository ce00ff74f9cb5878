import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { ScreenFrame, screenStyles, useContentStyle } from '@/components/ui/ScreenFrame';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SummaryText } from '@/components/ui/SummaryText';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useStore';
import type { Account } from '@/lib/domain/schema';
import { selectAccountHistory } from '@/lib/store/accountSelectors';
import { selectCurrentMonth } from '@/lib/store/selectors';

import { AccountCard } from './AccountCard';
import { AccountMonthRow } from './AccountMonthRow';
import { describeAccount } from './describeAccounts';
import { NoBalanceCard } from './NoBalanceCard';
import { isActionAvailable, useAccountActions } from './useAccountActions';
import { useRouteAccount } from './useRouteAccount';

export function AccountHistoryScreen(): ReactElement {
  const account = useRouteAccount();
  return account ? <AccountDetail account={account} /> : <MissingRecordScreen recordType="Account" />;
}

function AccountDetail({ account }: { account: Account }): ReactElement {
  const history = useAppSelector((state) => selectAccountHistory(state, account));
  const currentMonth = useAppSelector(selectCurrentMonth);
  const contentStyle = useContentStyle('homeBar');
  const { runAction, openMenu } = useAccountActions(account);
  const latestStat = history.at(-1);
  return (
    <ScreenFrame>
      <ScreenHeader
        title={account.name}
        action={<IconButton icon="ellipsis-horizontal" label="Account options" onPress={openMenu} />}
      />
      <FlatList
        data={[...history].reverse()}
        keyExtractor={({ month }) => month}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={[screenStyles.blocks, styles.header]}>
            <SummaryText phrase={describeAccount(account, history, currentMonth)} />
            {latestStat && <AccountCard account={account} history={history} latestStat={latestStat} />}
            {!latestStat && account.archivedFromMonth === null && <NoBalanceCard account={account} />}
            {isActionAvailable('reopen', account) && (
              <ActionButton
                label="Reopen account"
                icon="arrow-undo-outline"
                variant="secondary"
                onPress={() => runAction('reopen')}
              />
            )}
            {latestStat && <SectionHeading title="Month by month" />}
          </View>
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === history.length - 1}>
            <AccountMonthRow stat={item} />
          </RowGroupItem>
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
