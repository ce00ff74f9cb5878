import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type Text } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { AppText } from './AppText';

type SectionHeadingProps = { title: string; action?: ReactNode; ref?: Ref<Text> };

export function SectionHeading({ title, action, ref }: SectionHeadingProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.row, action && !hasLargeText ? styles.compact : styles.spaced]}>
      <AppText ref={ref} role="heading" variant="section" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  spaced: { marginTop: SPACING.sm },
  // Offsets the invisible part of the action's touch target.
  compact: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
  title: { flexShrink: 1 },
});
