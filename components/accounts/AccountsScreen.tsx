import { useScrollToTop } from 'expo-router';
import { useState, type ReactElement } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Footnote } from '@/components/ui/Footnote';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFrame, screenStyles, useContentStyle } from '@/components/ui/ScreenFrame';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { SummaryText } from '@/components/ui/SummaryText';
import { useAppSelector } from '@/hooks/useStore';
import { findActiveTotal, isLiability } from '@/lib/domain/account';
import type { Account } from '@/lib/domain/schema';
import { selectAccountsOverview } from '@/lib/store/accountSelectors';
import { selectAccounts } from '@/lib/store/selectors';

import { AccountSections } from './AccountSections';
import { AccountsPrompt } from './AccountsPrompt';
import { describeAccounts } from './describeAccounts';
import { KindShareCard } from './KindShareCard';
import { useAddAccount } from './useAddAccount';

export function AccountsScreen(): ReactElement {
  const accounts = useAppSelector(selectAccounts);
  const overview = useAppSelector(selectAccountsOverview);
  const addAccount = useAddAccount();
  const contentStyle = useContentStyle('tabBar');
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  useScrollToTop(scrollRef);
  const [isReordering, setIsReordering] = useState(false);

  const hasActiveTotal = findActiveTotal(accounts) !== undefined;
  const actions = (
    <>
      {(canReorderAccounts(accounts) || isReordering) && (
        <IconButton
          icon={isReordering ? 'checkmark' : 'swap-vertical'}
          color={isReordering ? 'accent' : 'text'}
          label={isReordering ? 'Finish reordering' : 'Reorder accounts'}
          onPress={() => setIsReordering(!isReordering)}
        />
      )}
      <IconButton icon="add" label="Add account" onPress={addAccount} />
    </>
  );
  return (
    <ScreenFrame>
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={[contentStyle, screenStyles.blocks]}>
        <TabHeader title="Accounts" actions={actions} />
        <SummaryText phrase={describeAccounts(overview, hasActiveTotal)} />
        {!hasActiveTotal && overview.kindShares.length > 0 && <KindShareCard shares={overview.kindShares} />}
        {isReordering && <Footnote phrase="Use the arrows, or hold and drag a row." />}
        <AccountSections summaries={overview.summaries} isReordering={isReordering} scrollRef={scrollRef} />
        <AccountsPrompt />
      </Animated.ScrollView>
    </ScreenFrame>
  );
}

/** Accounts move only among the active assets or among the active liabilities. */
function canReorderAccounts(accounts: Account[]): boolean {
  const activeAccounts = accounts.filter((account) => account.archivedFromMonth === null);
  const liabilityCount = activeAccounts.filter((account) => isLiability(account.kind)).length;
  return liabilityCount > 1 || activeAccounts.length - liabilityCount > 1;
}
