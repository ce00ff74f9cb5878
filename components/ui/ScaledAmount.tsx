import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { CHARACTER_WIDTH_RATIO, TEXT_VARIANTS } from '@/constants/typography';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useFormatter } from '@/hooks/useFormatter';
import { formatPhrase, type Phrase } from '@/lib/format/phrase';

import { PhraseText } from './PhraseText';

const MAX_FONT_SCALE = 1.5;

type ScaledAmountProps = {
  phrase: Phrase;
  variant?: 'mainAmount' | 'largeAmount' | 'figure' | 'rowAmount';
  color?: ColorName;
};

/** A prominent amount on one line of constant height. Its font shrinks to the width of its container. */
export function ScaledAmount({ phrase, variant = 'mainAmount', color }: ScaledAmountProps): ReactElement {
  const [width, setWidth] = useState(useCardWidth());
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const characterCount = formatPhrase(phrase, useFormatter()).length;
  const { fontSize, lineHeight, letterSpacing = 0 } = TEXT_VARIANTS[variant];
  const fittedScale = Math.min(fontScale, width / (characterCount * fontSize * CHARACTER_WIDTH_RATIO));
  const scaledStyle = {
    fontSize: fontSize * fittedScale,
    letterSpacing: letterSpacing * fittedScale,
    lineHeight: lineHeight * fontScale,
  };
  return (
    // A hidden screen reports a width of 0, and Android rejects a font size of 0.
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <PhraseText
        phrase={phrase}
        variant={variant}
        color={color}
        allowFontScaling={false}
        style={scaledStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
