import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

/** A padded card. */
export function Surface({ style, ...viewProps }: ViewProps): ReactElement {
  const colors = useColors();
  return (
    <View
      {...viewProps}
      style={[styles.surface, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useColors().border }]} />;
}

const styles = StyleSheet.create({
  surface: { gap: SPACING.md, padding: SPACING.lg, borderWidth: 1, borderRadius: RADIUS.card },
  divider: { height: StyleSheet.hairlineWidth },
});
