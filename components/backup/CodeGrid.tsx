import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Surface } from '@/components/ui/Surface';
import { RADIUS, SPACING } from '@/constants/layout';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useColors } from '@/hooks/useColors';
import { GROUP_COUNT, GROUP_LENGTH, splitCode } from '@/lib/backup/recoveryCode';

const FONT_SIZE = 20;
/** The width that the widest group, WWWW, needs, as a multiple of the font size. */
const GROUP_WIDTH_RATIO = 5;
const LARGE_FONT_SCALE = 1.3;

type CodeGridProps = {
  /** Missing characters are drawn as dots. */
  code: string;
  highlightedIndex?: number;
  /** Hides the grid from screen readers, where it only mirrors a text field. */
  isDecorative?: boolean;
};

export function CodeGrid({ code, highlightedIndex, isDecorative = false }: CodeGridProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const columnCount = fontScale > LARGE_FONT_SCALE ? 2 : 3;
  const width = Math.floor((useCardWidth() - (columnCount - 1) * SPACING.sm) / columnCount);
  const fontSize = Math.min(FONT_SIZE * fontScale, width / GROUP_WIDTH_RATIO);

  return (
    <Surface aria-hidden={isDecorative} style={styles.grid}>
      {splitCode(code).map((group, index) => (
        <View
          key={index}
          accessible
          aria-label={`Group ${index + 1} of ${GROUP_COUNT}: ${[...group].join(', ')}`}
          style={[
            styles.group,
            { width, backgroundColor: colors.surfaceRaised },
            index === highlightedIndex && { borderColor: colors.accent },
          ]}
        >
          <AppText
            variant="inputAmount"
            color={group === '' && index !== highlightedIndex ? 'textMuted' : 'text'}
            allowFontScaling={false}
            style={[styles.characters, { fontSize, lineHeight: fontSize * 1.3 }]}
          >
            {group.padEnd(GROUP_LENGTH, '•')}
          </AppText>
        </View>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  group: {
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.input,
  },
  characters: { textAlign: 'center', letterSpacing: 1 },
});
