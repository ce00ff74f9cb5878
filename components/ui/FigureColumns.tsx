import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { CHARACTER_WIDTH_RATIO, TEXT_VARIANTS } from '@/constants/typography';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatPhrase, joinPhrases, speakPhrase, type Phrase } from '@/lib/format/phrase';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import { TouchTarget, type PressHandler } from './TouchTarget';

const MIN_COLUMN_WIDTH = 62;

export type Figure = {
  label: string;
  value: Phrase;
  detail?: Phrase;
  valueColor?: ColorName;
  dotColor?: ColorName;
  onPress?: PressHandler;
};

type ValueVariant = 'figure' | 'rowAmount';

/** The figures of a summary card, side by side. They use fewer columns if their values would not fit. */
export function FigureColumns({
  figures,
  variant = 'rowAmount',
}: {
  figures: Figure[];
  variant?: ValueVariant;
}): ReactElement {
  const colors = useColors();
  const columnCount = useColumnCount(figures, variant);
  return (
    <View style={styles.grid}>
      {figures.map((figure, index) => (
        <View
          key={figure.label}
          style={[
            styles.cell,
            { width: `${Math.floor(1000 / columnCount) / 10}%`, borderColor: colors.border },
            index % columnCount > 0 && styles.dividedCell,
          ]}
        >
          <FigureCell figure={figure} variant={variant} />
        </View>
      ))}
    </View>
  );
}

function useColumnCount(figures: Figure[], variant: ValueVariant): number {
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const characterCount = Math.max(...figures.map(({ value }) => formatPhrase(value, formatter).length));
  const valueWidth = characterCount * TEXT_VARIANTS[variant].fontSize * CHARACTER_WIDTH_RATIO;
  const cellWidth = Math.max(valueWidth, MIN_COLUMN_WIDTH) * fontScale + 2 * SPACING.md;
  const maxColumnCount = Math.max(1, Math.floor((useCardWidth() + 2 * SPACING.md) / cellWidth));
  const rowCount = Math.ceil(figures.length / Math.min(maxColumnCount, hasLargeText ? 1 : 3));
  return Math.ceil(figures.length / rowCount);
}

function FigureCell({ figure, variant }: { figure: Figure; variant: ValueVariant }): ReactElement {
  const formatter = useFormatter();
  const { label, value, detail, valueColor, dotColor, onPress } = figure;
  const spokenText = speakPhrase([label, ': ', joinPhrases([value, detail], ', ')], formatter);
  const content = (
    <>
      <View style={styles.labelRow}>
        {dotColor && <ColorDot color={dotColor} />}
        <AppText variant="secondary" color="textMuted" style={styles.label}>
          {label}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={13} color="textMuted" />}
      </View>
      <AppText variant={variant} color={valueColor}>
        {formatPhrase(value, formatter)}
      </AppText>
      {!!detail && (
        <AppText variant="secondary" color="textMuted">
          {formatPhrase(detail, formatter)}
        </AppText>
      )}
    </>
  );
  return onPress ? (
    <TouchTarget label={spokenText} onPress={onPress}>
      {content}
    </TouchTarget>
  ) : (
    <View accessible aria-label={spokenText}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginHorizontal: -SPACING.md },
  cell: { paddingStart: SPACING.md, paddingEnd: SPACING.xs },
  dividedCell: { borderStartWidth: StyleSheet.hairlineWidth },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { flexShrink: 1 },
});
