import { CHARACTER_WIDTH_RATIO, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';

/** Text stops growing at this size, as system titles do, so that single words still fit on a line. */
const MAX_SCALED_FONT_SIZE = 40;
/** The text width of a row with a chevron on a 320-point screen. */
const MIN_LINE_WIDTH = 226;
const NUMBER_PATTERN = /\d(?:\D?\d)*/g;
const SIGN_AND_SYMBOL_LENGTH = 2;

/** Returns the largest font scale, at least 1, at which no number in `text` breaks across lines. */
export function getMaxFontScale(text: string, variant: TextVariant): number {
  const numbers = text.match(NUMBER_PATTERN) ?? [];
  const characterCount = Math.max(0, ...numbers.map(({ length }) => length)) + SIGN_AND_SYMBOL_LENGTH;
  const fittedFontSize = MIN_LINE_WIDTH / (characterCount * CHARACTER_WIDTH_RATIO);
  return Math.max(1, Math.min(fittedFontSize, MAX_SCALED_FONT_SIZE) / TEXT_VARIANTS[variant].fontSize);
}
