import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureColumns } from '@/components/ui/FigureColumns';
import { Surface } from '@/components/ui/Surface';
import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import type { AccountKind } from '@/lib/domain/schema';
import type { KindShare } from '@/lib/domain/summarizeAccounts';
import { formatPercentage } from '@/lib/format/formatPercentage';
import type { Phrase } from '@/lib/format/phrase';

const BAR_HEIGHT = 10;

const LEGEND: Record<AccountKind, { label: string; dotColor: ColorName }> = {
  checking: { label: 'Checking', dotColor: 'text' },
  savings: { label: 'Savings', dotColor: 'accent' },
  investment: { label: 'Invested', dotColor: 'marketEffect' },
  property: { label: 'Property', dotColor: 'redeemedSpend' },
  credit_card: { label: 'Cards', dotColor: 'textMuted' },
  debt: { label: 'Debt', dotColor: 'textMuted' },
  total: { label: 'Total', dotColor: 'textMuted' },
};

export function KindShareCard({ shares }: { shares: KindShare[] }): ReactElement {
  const colors = useColors();
  return (
    <Surface>
      <View style={styles.bar}>
        {shares.map(({ kind, percentage }) => (
          <View
            key={kind}
            style={[styles.segment, { flex: percentage, backgroundColor: colors[LEGEND[kind].dotColor] }]}
          />
        ))}
      </View>
      <FigureColumns
        variant="figure"
        figures={shares.map(({ kind, percentage }) => ({
          ...LEGEND[kind],
          value: describeShare(percentage),
        }))}
      />
    </Surface>
  );
}

function describeShare(percentage: number): Phrase {
  const share =
    percentage < 0.5 ? [{ text: '<', spoken: 'under ' }, formatPercentage(1)] : formatPercentage(percentage);
  return [share, { text: '', spoken: ' of what you have' }];
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: RADIUS.round },
});
