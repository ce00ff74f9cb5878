import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PhraseText } from '@/components/ui/PhraseText';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { ScaledAmount } from '@/components/ui/ScaledAmount';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/hooks/useFormatter';
import { formatPercentage } from '@/lib/format/formatPercentage';
import { speakPhrase, type Phrase } from '@/lib/format/phrase';

type RingHeadlineProps = {
  label: string;
  value: Phrase;
  /** Names the whole, as in "of $6,000". */
  detail: Phrase;
  percentage: number;
  color?: ColorName;
};

/** The main amount of a summary card, beside a ring with its share of a whole. */
export function RingHeadline({ label, value, detail, percentage, color }: RingHeadlineProps): ReactElement {
  const share = formatPercentage(percentage);
  const spokenText = speakPhrase([label, ': ', value, ' ', detail, ', ', share], useFormatter());
  return (
    <View accessible aria-label={spokenText} style={styles.row}>
      <View style={styles.textColumn}>
        <AppText variant="secondary" color="textMuted">
          {label}
        </AppText>
        <ScaledAmount phrase={value} />
        <PhraseText phrase={detail} variant="secondary" color="textMuted" />
      </View>
      <ProgressRing fraction={percentage / 100} size={84} color={color}>
        <PhraseText phrase={share} variant="figure" allowFontScaling={false} />
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  textColumn: { flex: 1 },
});
