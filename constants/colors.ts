const DARK_COLORS = {
  background: '#070709',
  surface: '#151517',
  surfaceRaised: '#272729',
  border: 'rgba(255, 255, 255, 0.1)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  gradientTop: '#0E2C1A',
  text: '#FFFFFF',
  textSecondary: '#C8C8D8',
  textMuted: '#9A9AAB',
  accent: '#22C55E',
  button: '#22C55E',
  buttonText: '#070709',
  switchThumb: '#FFFFFF',
  marketEffect: '#60A5FA',
  redeemedSpend: '#C084FC',
  warning: '#FBBF24',
  danger: '#F87171',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS: Colors = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  surfaceRaised: '#E9E9F0',
  border: 'rgba(0, 0, 0, 0.09)',
  backdrop: 'rgba(10, 10, 15, 0.45)',
  shadow: 'rgba(10, 10, 15, 0.16)',
  gradientTop: '#D7F2E0',
  text: '#0A0A0F',
  textSecondary: '#3C3C4A',
  textMuted: '#62626F',
  accent: '#147638',
  button: '#22C55E',
  buttonText: '#070709',
  switchThumb: '#FFFFFF',
  marketEffect: '#1D4ED8',
  redeemedSpend: '#7E22CE',
  warning: '#92400E',
  danger: '#B91C1C',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
