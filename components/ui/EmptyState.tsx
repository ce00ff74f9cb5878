import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Surface } from './Surface';

type EmptyStateProps = {
  /** A drawing, or a large `IconBadge`. */
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Surface style={styles.card}>
      <View style={styles.illustration}>{illustration}</View>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={[styles.text, styles.message]}>
        {message}
      </AppText>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 20 },
  illustration: { alignItems: 'center', paddingVertical: SPACING.md },
  text: { textAlign: 'center' },
  message: { marginBottom: SPACING.md },
});
