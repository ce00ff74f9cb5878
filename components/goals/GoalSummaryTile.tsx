import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PhraseText } from '@/components/ui/PhraseText';
import { ScaledAmount } from '@/components/ui/ScaledAmount';
import { TouchTarget, type PressHandler } from '@/components/ui/TouchTarget';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useFormatter';
import type { GoalSummary } from '@/lib/domain/summarizeGoal';
import { formatShortMonth } from '@/lib/format/formatMonth';
import { formatPercentage } from '@/lib/format/formatPercentage';
import { speakPhrase } from '@/lib/format/phrase';

import { describeGoalItem, describeSavedAmount, describeTarget, formatGoalStatus } from './goalLabels';
import { GoalRing } from './GoalRing';
import { navigateToGoal } from './goalRoutes';
import { TILE_PADDING } from './useTileLayout';

type GoalSummaryTileProps = { summary: GoalSummary; width: number };

export const GoalSummaryTile = memo(function GoalSummaryTile({
  summary,
  width,
}: GoalSummaryTileProps): ReactElement {
  const colors = useColors();
  const formatter = useFormatter();
  const isReached = summary.goal.state === 'reached';
  const borderColor = isReached ? colors.accent : colors.border;
  return (
    <TouchTarget
      label={speakPhrase(describeGoalItem(summary), formatter)}
      onPress={() => navigateToGoal(summary.goal.id)}
      style={[styles.tile, { width, borderColor, backgroundColor: colors.surface }]}
    >
      <View style={styles.ringRow}>
        <GoalRing summary={summary} size={54} />
        <PhraseText phrase={formatPercentage(summary.percentage)} variant="smallAmount" color="accent" />
      </View>
      <AppText variant="row" style={styles.name}>
        {summary.goal.name}
      </AppText>
      <ScaledAmount phrase={describeSavedAmount(summary)} variant="figure" />
      <PhraseText phrase={describeTarget(summary)} variant="secondary" color="textMuted" />
      <AppText variant="secondary" color={isReached ? 'accent' : 'textSecondary'} style={styles.status}>
        {formatGoalStatus(summary.status, formatShortMonth)}
      </AppText>
    </TouchTarget>
  );
});

export function NewGoalTile({ width, onPress }: { width: number; onPress: PressHandler }): ReactElement {
  const colors = useColors();
  return (
    <TouchTarget
      label="New goal"
      onPress={onPress}
      style={[styles.tile, styles.newTile, { width, borderColor: colors.border }]}
    >
      <View style={[styles.plusBadge, { backgroundColor: colors.surfaceRaised }]}>
        <Icon name="add" />
      </View>
      <AppText variant="row">New goal</AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  tile: { padding: TILE_PADDING, borderWidth: 1, borderRadius: RADIUS.card },
  ringRow: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  // Growing keeps the amounts of neighbouring tiles aligned when only one name wraps.
  name: { flexGrow: 1, marginTop: 10 },
  status: { marginTop: 6 },
  newTile: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, borderStyle: 'dashed' },
  plusBadge: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
