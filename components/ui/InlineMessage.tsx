import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { speakPhrase, type Phrase } from '@/lib/format/phrase';

import { Icon } from './Icon';
import { PhraseText } from './PhraseText';

type InlineMessageProps = { phrase: Phrase; tone?: 'danger' | 'warning' };

/** An error or a warning beside its cause. Screen readers announce it when it appears. */
export function InlineMessage({ phrase, tone = 'danger' }: InlineMessageProps): ReactElement {
  useAnnouncement(speakPhrase(phrase, useFormatter()));
  return (
    <View style={styles.row}>
      <Icon name={tone === 'danger' ? 'alert-circle' : 'help-circle'} size={17} color={tone} />
      <PhraseText role="alert" phrase={phrase} variant="secondary" color={tone} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flexShrink: 1 },
});
