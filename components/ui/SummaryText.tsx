import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { SEMIBOLD } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useFormatter';
import { formatPhrase, listPhraseParts, speakPhrase, type Phrase } from '@/lib/format/phrase';

import { AppText } from './AppText';
import { getMaxFontScale } from './getMaxFontScale';

/** Matches the start of `5 months`, whose space must not break the line. */
const LEADING_COUNT_PATTERN = /^(\d+) /;

/** The one-sentence answer that opens a screen. Its amounts and emphasized parts stand out. */
export function SummaryText({ phrase }: { phrase: Phrase }): ReactElement {
  const colors = useColors();
  const formatter = useFormatter();
  return (
    <AppText
      variant="sentence"
      color="textSecondary"
      aria-label={speakPhrase(phrase, formatter)}
      maxFontSizeMultiplier={getMaxFontScale(formatPhrase(phrase, formatter), 'sentence')}
    >
      {listPhraseParts(phrase).map((part, index) => {
        const text = formatPhrase(part, formatter);
        const isEmphasized = typeof part !== 'string' && ('amount' in part || part.isEmphasized);
        if (!isEmphasized) return text;
        return (
          <Text key={index} style={[SEMIBOLD, { color: colors.text }]}>
            {text.replace(LEADING_COUNT_PATTERN, '$1\u00A0')}
          </Text>
        );
      })}
    </AppText>
  );
}
