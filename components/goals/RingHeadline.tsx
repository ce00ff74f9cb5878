import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PhraseText } from '@/components/ui/PhraseText';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { ScaledAmount } from '@/components/ui/ScaledAmount';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { CHARACTER_WIDTH_RATIO, TEXT_VARIANTS } from '@/constants/typography';
import { useFormatter } from '@/hooks/useFormatter';
import { formatPercentage } from '@/lib/format/formatPercentage';
import { formatPhrase, speakPhrase, type Phrase } from '@/lib/format/phrase';

/** The ring moves above the text if it would leave each character of the amount less than this width. */
const MIN_CHARACTER_WIDTH = TEXT_VARIANTS.inputAmount.fontSize * CHARACTER_WIDTH_RATIO;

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
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const minTextWidth = formatPhrase(value, formatter).length * MIN_CHARACTER_WIDTH * fontScale;
  const share = formatPercentage(percentage);
  const spokenText = speakPhrase([label, ': ', value, ' ', detail, ', ', share], formatter);
  return (
    <View accessible aria-label={spokenText} style={styles.row}>
      <View style={[styles.textColumn, { flexBasis: minTextWidth }]}>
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
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center', gap: SPACING.md },
  textColumn: { maxWidth: '100%', flexGrow: 1 },
});
