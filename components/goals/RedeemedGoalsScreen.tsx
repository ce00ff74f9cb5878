import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { IconBadge } from '@/components/ui/IconBadge';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { ScreenFrame, screenStyles, useContentStyle } from '@/components/ui/ScreenFrame';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackScreen } from '@/components/ui/StackScreen';
import { SummaryText } from '@/components/ui/SummaryText';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useStore';
import { selectRedemptionSummary } from '@/lib/store/goalSelectors';

import { describeRedemptions } from './goalSentences';
import { RedeemedGoalRow } from './RedeemedGoalRow';
import { RedemptionCard } from './RedemptionCard';

const TITLE = 'Redeemed goals';

export function RedeemedGoalsScreen(): ReactElement {
  const summary = useAppSelector(selectRedemptionSummary);
  const contentStyle = useContentStyle('homeBar');
  const { redeemedGoals } = summary;

  if (redeemedGoals.length === 0) {
    return (
      <StackScreen title={TITLE}>
        <SummaryText phrase="You have not redeemed a goal yet." />
        <EmptyState
          illustration={<IconBadge icon="checkmark-done" isLarge />}
          title="Saved first, spent later"
          message="When you spend the money of a reached goal, mark it redeemed. That spending then does not lower your savings rate."
        >
          <ActionButton label="See your goals" onPress={() => router.dismissTo('/goals')} />
        </EmptyState>
      </StackScreen>
    );
  }
  return (
    <ScreenFrame>
      <ScreenHeader title={TITLE} />
      <FlatList
        data={redeemedGoals}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={[screenStyles.blocks, styles.header]}>
            <SummaryText phrase={describeRedemptions(summary)} />
            <RedemptionCard summary={summary} />
            <SectionHeading title="By goal" />
          </View>
        }
        ListFooterComponent={
          <Footnote phrase="“Put aside” is all that you saved since your first recorded month. Money that went into a goal still counts as saved." />
        }
        ListFooterComponentStyle={styles.footer}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === redeemedGoals.length - 1}>
            <RedeemedGoalRow goal={item} />
          </RowGroupItem>
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
});
