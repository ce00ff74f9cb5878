import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/hooks/useFormatter';
import type { Cents } from '@/lib/domain/schema';
import { joinPhrases, speakPhrase, type Phrase } from '@/lib/format/phrase';

import { AppText } from './AppText';
import { getChangeColor } from './getChangeColor';
import { ScaledAmount } from './ScaledAmount';

type CardHeadlineProps = {
  label: string;
  value: Phrase;
  variant?: 'mainAmount' | 'largeAmount';
  /** The difference from the previous entry, shown beside `label`. */
  change?: Cents | null;
  /** Decorative content beside `label`. */
  badge?: ReactNode;
};

/** The labelled main amount at the top of a summary card. */
export function CardHeadline({
  label,
  value,
  variant,
  change = null,
  badge,
}: CardHeadlineProps): ReactElement {
  const formatter = useFormatter();
  const spokenChange = change !== null && ['a change of ', { amount: change, isSigned: true }];
  return (
    <View
      accessible
      aria-label={speakPhrase(joinPhrases([[label, ': ', value], spokenChange], ', '), formatter)}
    >
      <View style={styles.labelRow}>
        <AppText variant="secondary" color="textMuted" style={styles.label}>
          {label}
        </AppText>
        {change !== null && (
          <AppText variant="smallAmount" color={getChangeColor(change)}>
            {formatter.formatAmount(change, { isSigned: true })}
          </AppText>
        )}
        {badge}
      </View>
      <ScaledAmount phrase={value} variant={variant} />
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
