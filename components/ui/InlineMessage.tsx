import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TEXT_VARIANTS } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { speakPhrase, type Phrase } from '@/lib/format/phrase';

import { Icon } from './Icon';
import { PhraseText } from './PhraseText';

type InlineMessageProps = { phrase: Phrase; tone?: 'danger' | 'warning' };

/** An error or a warning beside its cause. Screen readers announce it when it appears. */
export function InlineMessage({ phrase, tone = 'danger' }: InlineMessageProps): ReactElement {
  useAnnouncement(speakPhrase(phrase, useFormatter()));
  const lineHeight = TEXT_VARIANTS.secondary.lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={tone === 'danger' ? 'alert-circle' : 'warning'} size={17} color={tone} />
      </View>
      <PhraseText role="alert" phrase={phrase} variant="secondary" color={tone} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
