import { COLORS } from './colors';

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'textMuted',
  'accent',
  'marketEffect',
  'redeemedSpend',
  'warning',
  'danger',
];
const BACKGROUND_COLORS = ['background', 'surface', 'surfaceRaised', 'gradientTop'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => BACKGROUND_COLORS.map((background) => [text, background])),
  ['buttonText', 'button'],
];

/** Returns the relative luminance that WCAG defines. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['light', 'dark'])('every %s text colour has a contrast of 4.5:1 on every background', (scheme) => {
  const failingPairs = COLOR_PAIRS.filter(
    (pair) => !(calculateContrast(pair.map((name) => COLORS[scheme][name])) >= 4.5),
  );

  expect(failingPairs).toEqual([]);
});
