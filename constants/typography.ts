import type { TextStyle } from 'react-native';

/** One family name per weight: on Android, `fontWeight` with a custom font selects the system font. */
export const FONT_ASSETS = {
  'PlusJakartaSans-Medium': require('@/assets/fonts/PlusJakartaSans_500Medium.ttf'),
  'PlusJakartaSans-SemiBold': require('@/assets/fonts/PlusJakartaSans_600SemiBold.ttf'),
  'PlusJakartaSans-ExtraBold': require('@/assets/fonts/PlusJakartaSans_800ExtraBold.ttf'),
  'Inter-SemiBold': require('@/assets/fonts/Inter_600SemiBold.ttf'),
  'Inter-ExtraBold': require('@/assets/fonts/Inter_800ExtraBold.ttf'),
};

type TypeStyle = TextStyle & { fontFamily: keyof typeof FONT_ASSETS };

const MEDIUM: TypeStyle = { fontFamily: 'PlusJakartaSans-Medium' };
export const SEMIBOLD: TypeStyle = { fontFamily: 'PlusJakartaSans-SemiBold' };
const EXTRA_BOLD: TypeStyle = { fontFamily: 'PlusJakartaSans-ExtraBold' };
const AMOUNT: TypeStyle = { fontFamily: 'Inter-SemiBold', fontVariant: ['tabular-nums'] };
const BOLD_AMOUNT: TypeStyle = { fontFamily: 'Inter-ExtraBold', fontVariant: ['tabular-nums'] };

export const TEXT_VARIANTS = {
  title: { ...EXTRA_BOLD, fontSize: 32, lineHeight: 40, letterSpacing: -0.9 },
  headline: { ...EXTRA_BOLD, fontSize: 27, lineHeight: 34, letterSpacing: -0.6 },
  heading: { ...EXTRA_BOLD, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { ...EXTRA_BOLD, fontSize: 16, lineHeight: 22 },
  sentence: { ...MEDIUM, fontSize: 17, lineHeight: 24 },
  body: { ...MEDIUM, fontSize: 15, lineHeight: 21 },
  row: { ...SEMIBOLD, fontSize: 15, lineHeight: 20 },
  secondary: { ...MEDIUM, fontSize: 13, lineHeight: 18 },
  label: { ...SEMIBOLD, fontSize: 13, lineHeight: 18 },
  caption: { ...MEDIUM, fontSize: 12, lineHeight: 16 },
  section: { ...MEDIUM, fontSize: 12, lineHeight: 16, letterSpacing: 0.5, textTransform: 'uppercase' },
  tab: { ...SEMIBOLD, fontSize: 11, lineHeight: 14, textTransform: 'uppercase' },
  mainAmount: { ...BOLD_AMOUNT, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  largeAmount: { ...BOLD_AMOUNT, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  figure: { ...BOLD_AMOUNT, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  inputAmount: { ...AMOUNT, fontSize: 16, lineHeight: 22 },
  rowAmount: { ...AMOUNT, fontSize: 15, lineHeight: 20 },
  smallAmount: { ...AMOUNT, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Upper estimate of a character's mean width in an amount, as a fraction of the font size. */
export const CHARACTER_WIDTH_RATIO = 0.62;
