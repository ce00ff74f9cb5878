import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_ROW_HEIGHT, SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { Phrase } from '@/lib/format/phrase';

import { AppText } from './AppText';
import { InlineMessage } from './InlineMessage';
import { PhraseText } from './PhraseText';

/** The controls move below the title if they would leave it less than this width. */
const MIN_TITLE_WIDTH = 92;

type FieldRowProps = {
  title: string;
  hint?: Phrase;
  error?: string;
  /** An `AmountField`, with any chips before it. */
  children: ReactNode;
  /** Further content across the whole row. */
  footer?: ReactNode;
};

/** A titled row in a `RowGroup` with an input at its end and the input's error below. */
export function FieldRow({ title, hint, error, children, footer }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <View style={[styles.titleColumn, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <AppText variant="row">{title}</AppText>
          {!!hint && <PhraseText phrase={hint} variant="secondary" color="textMuted" />}
        </View>
        <View style={[styles.line, hasLargeText && styles.fullWidth]}>{children}</View>
      </View>
      {error !== undefined && <InlineMessage phrase={error} />}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  // Yoga ignores the `flexBasis` of a row's only flexible child, so its sibling must be flexible too.
  line: {
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  fullWidth: { width: '100%' },
  titleColumn: { flexGrow: 1, flexShrink: 1 },
});
