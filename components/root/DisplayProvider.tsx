import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS, type ColorScheme } from '@/constants/colors';
import { useAdapters } from '@/hooks/useAdapters';
import { ColorSchemeContext } from '@/hooks/useColors';
import { FormatterContext } from '@/hooks/useFormatter';
import type { Settings } from '@/lib/domain/schema';
import { createAmountFormatter } from '@/lib/format/amountFormatter';

const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.light.background } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.dark.background } },
};

/** Provides the colour scheme and the amount formatter that `settings` select. */
export function DisplayProvider({
  settings,
  children,
}: {
  settings: Settings;
  children: ReactNode;
}): ReactElement {
  const { appearance, currency, areAmountsHidden } = settings;
  const { device } = useAdapters();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const formatter = useMemo(
    () => createAmountFormatter(currency, device.getRegion(), areAmountsHidden),
    [areAmountsHidden, currency, device],
  );

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[colorScheme].background);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <FormatterContext value={formatter}>
        <ThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
          <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </ThemeProvider>
      </FormatterContext>
    </ColorSchemeContext>
  );
}
