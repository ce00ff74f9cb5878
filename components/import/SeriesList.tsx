import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Footnote } from '@/components/ui/Footnote';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { Icon } from '@/components/ui/Icon';
import { useOverlay } from '@/components/ui/OverlayProvider';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { ACCOUNT_KINDS } from '@/constants/accountKinds';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useAdapters } from '@/hooks/useAdapters';
import { getSignedAmount, type ImportPlan, type SeriesChoice } from '@/lib/csv/merge/importPlan';
import { getMonthRange, type SeriesRole } from '@/lib/csv/series/series';
import type { Ledger } from '@/lib/domain/schema';

import { SeriesSheet } from './SeriesSheet';

const EXCLUSION_REASONS: Record<SeriesRole, string> = {
  account: 'Left out',
  total: 'Left out · A total',
  subtotal: 'Left out · A subtotal',
  metric: 'Left out · Not a balance',
};

type SeriesListProps = { ledger: Ledger; plan: ImportPlan; onChange: (choice: SeriesChoice) => void };

export function SeriesList(props: SeriesListProps): ReactElement {
  return (
    <>
      <SectionHeading title="Accounts" />
      <RowGroup>
        {props.plan.choices.map((choice) => (
          <SeriesRow key={choice.series.name} choice={choice} {...props} />
        ))}
      </RowGroup>
      <Footnote phrase="Tap an account to change its kind or to match it to one you already have." />
    </>
  );
}

function SeriesRow({
  ledger,
  plan,
  choice,
  onChange,
}: SeriesListProps & { choice: SeriesChoice }): ReactElement {
  const { haptics } = useAdapters();
  const showOverlay = useOverlay();
  const { series, isIncluded } = choice;
  const latestAmount = getSignedAmount(choice, getMonthRange(series).lastMonth);

  function toggleSeries(): void {
    haptics.playHaptic('selection');
    onChange({ ...choice, isIncluded: !isIncluded });
  }

  async function editSeries(): Promise<void> {
    const newChoice = await showOverlay<SeriesChoice>((close) => (
      <SeriesSheet ledger={ledger} plan={plan} initialChoice={choice} onClose={close} />
    ));
    if (newChoice) onChange(newChoice);
  }

  return (
    <View style={styles.row}>
      <TouchTarget
        role="checkbox"
        aria-checked={isIncluded}
        label={`Import ${series.name}`}
        onPress={toggleSeries}
        style={styles.checkbox}
      >
        <Icon
          name={isIncluded ? 'checkbox' : 'square-outline'}
          size={24}
          color={isIncluded ? 'accent' : 'textMuted'}
        />
      </TouchTarget>
      <View style={styles.content}>
        {isIncluded ? (
          <GroupedRow
            title={series.name}
            subtitle={describeTarget(choice, ledger)}
            value={{ amount: latestAmount, isExact: true }}
            onPress={editSeries}
          />
        ) : (
          <GroupedRow title={series.name} titleColor="textMuted" subtitle={EXCLUSION_REASONS[series.role]} />
        )}
      </View>
    </View>
  );
}

function describeTarget({ kind, accountId }: SeriesChoice, { accounts }: Ledger): string {
  const { label } = ACCOUNT_KINDS[kind];
  if (kind === 'total' || accounts.every((account) => account.kind === 'total')) return label;
  const account = accounts.find(({ id }) => id === accountId);
  return `${label} · ${account ? `Into ${account.name}` : 'New account'}`;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingEnd: SPACING.xs,
  },
  content: { flex: 1 },
});
