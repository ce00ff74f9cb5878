import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH, SPACING, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

type ScreenFrameProps = { hasGradient?: boolean; children: ReactNode };

/** The opaque background of a screen, with its content below the status bar. */
export function ScreenFrame({ hasGradient = false, children }: ScreenFrameProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[screenStyles.frame, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      {hasGradient && (
        <LinearGradient
          colors={[colors.gradientTop, colors.background]}
          locations={[0, 0.48]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

/** Returns the `contentContainerStyle` of a screen's scroll view or list, whose end clears `bottomEdge`. */
export function useContentStyle(bottomEdge: 'tabBar' | 'homeBar'): StyleProp<ViewStyle> {
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + SPACING.xl + (bottomEdge === 'tabBar' ? TAB_BAR_HEIGHT : 0);
  return [screenStyles.column, { paddingTop: SPACING.md, paddingBottom }];
}

export const screenStyles = StyleSheet.create({
  frame: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: GUTTER },
  /** The vertical rhythm between a screen's sentence, cards and headings. */
  blocks: { gap: SPACING.md },
});
