import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { Phrase } from '@/lib/format/phrase';

import { PhraseText } from './PhraseText';

/** An explanation below a card. */
export function Footnote({ phrase }: { phrase: Phrase }): ReactElement {
  return <PhraseText phrase={phrase} variant="secondary" color="textMuted" style={styles.text} />;
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.xs },
});
