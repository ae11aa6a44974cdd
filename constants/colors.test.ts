import { THEME_COLORS, WORKPLACE_HUES } from '~/constants/colors';

const WCAG_AA_CONTRAST = 4.5;
const CARD_BACKGROUNDS = ['background', 'surface', 'raised', 'track', 'primaryTint'];
const TOKEN_PAIRS = [
  ...['text', 'textMuted'].flatMap((color) =>
    CARD_BACKGROUNDS.map((background) => [color, background])
  ),
  ...['primaryText', 'success', 'danger', 'warning'].map((color) => [color, 'surface']),
  ...['success', 'danger', 'warning'].map((color) => [color, `${color}Tint`]),
  ...['onInverse', 'onInverseMuted', 'primary'].map((color) => [color, 'inverse']),
  ['primaryText', 'primaryTint'],
  ['onPrimary', 'primary'],
];

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(...colors) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances) < WCAG_AA_CONTRAST;
}

describe.each(['light', 'dark'])('the %s theme', (colorScheme) => {
  const colors = THEME_COLORS[colorScheme];

  test('has text colours that meet WCAG AA on their backgrounds', () => {
    expect(
      TOKEN_PAIRS.filter(([color, background]) => hasLowContrast(colors[color], colors[background]))
    ).toEqual([]);
  });

  test('has workplace hues that meet WCAG AA on their tints', () => {
    expect(
      Object.values(WORKPLACE_HUES[colorScheme]).filter(({ text, tint }) =>
        hasLowContrast(text, tint)
      )
    ).toEqual([]);
  });
});
