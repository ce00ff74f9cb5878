import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

/** The colour key before a legend label. */
export function ColorDot({ color }: { color: ColorName }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: useColors()[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, marginEnd: SPACING.xs, borderRadius: RADIUS.round },
});
