import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Divider } from '@/components/ui/Surface';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { MAX_CONTENT_WIDTH, SPACING, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useAdapters } from '@/hooks/useAdapters';
import { useActiveColorScheme, useColors } from '@/hooks/useColors';

const TAB_DEFINITIONS = [
  { routeName: 'index', label: 'Home', icon: 'home' },
  { routeName: 'history', label: 'History', icon: 'time' },
  { routeName: 'accounts', label: 'Accounts', icon: 'wallet' },
  { routeName: 'goals', label: 'Goals', icon: 'flag' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const { haptics } = useAdapters();
  // On Android, BlurView is only a see-through tint.
  const hasBlur = Platform.OS === 'ios';

  function selectTab(routeName: string): void {
    haptics.playHaptic('selection');
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom },
        !hasBlur && { backgroundColor: colors.background },
      ]}
    >
      {hasBlur && <BlurView intensity={90} tint={colorScheme} style={StyleSheet.absoluteFill} />}
      <Divider />
      <View accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'} style={styles.tabs}>
        {TAB_DEFINITIONS.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'text' : 'textMuted';
          return (
            <TouchTarget
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              label={label}
              onPress={() => selectTab(routeName)}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              <AppText variant="tab" color={color} allowFontScaling={false}>
                {label}
              </AppText>
            </TouchTarget>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  tabs: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
});
