import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/hooks/useFormatter';
import { formatPhrase, speakPhrase, type Phrase } from '@/lib/format/phrase';

import { AppText } from './AppText';

/** A read-only label and value in a `RowGroup`. */
export function DetailRow({ label, value }: { label: string; value: Phrase }): ReactElement {
  const formatter = useFormatter();
  return (
    <View accessible aria-label={speakPhrase([label, ': ', value], formatter)} style={styles.row}>
      <AppText color="textSecondary" style={styles.text}>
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
  text: { flexShrink: 1 },
});
