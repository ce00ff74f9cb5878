import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatPhrase, speakPhrase, type Phrase } from '@/lib/format/phrase';

import { AppText } from './AppText';

/** A read-only label and value in a `RowGroup`. */
export function DetailRow({ label, value }: { label: string; value: Phrase }): ReactElement {
  const formatter = useFormatter();
  const hasLargeText = useHasLargeText();
  return (
    <View accessible aria-label={speakPhrase([label, ': ', value], formatter)} style={styles.row}>
      <AppText color="textSecondary" style={hasLargeText ? styles.fullWidth : styles.text}>
        {label}
      </AppText>
      <AppText variant="rowAmount" style={styles.text}>
        {formatPhrase(value, formatter)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.lg,
  },
  fullWidth: { width: '100%' },
  text: { flexShrink: 1 },
});
