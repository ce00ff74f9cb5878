import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Keeps `children` mounted, but out of reach of touch and screen readers while `isInert`. */
export function InertView({ isInert, children }: { isInert: boolean; children: ReactNode }): ReactElement {
  return (
    // Without `collapsable`, a change of `isInert` would flatten this view and reparent its native children.
    <View collapsable={false} aria-hidden={isInert} style={[styles.view, isInert && styles.inert]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
