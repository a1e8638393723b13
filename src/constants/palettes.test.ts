import { palettes } from './palettes';
import { colors, moduleColors } from './theme';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS = [
  colors.text,
  colors.textSecondary,
  colors.textTertiary,
  colors.dangerText,
  colors.warning,
  ...Object.values(moduleColors),
];

/** Follows the WCAG 2 definition. */
function calculateRelativeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(lightColor, darkColor) {
  return (
    (calculateRelativeLuminance(lightColor) + 0.05) / (calculateRelativeLuminance(darkColor) + 0.05)
  );
}

test('calculates the reference ratio of white on #767676', () => {
  expect(calculateContrastRatio('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('%s', (_, palette) => {
  test('has readable text on its accent', () => {
    expect(calculateContrastRatio(palette.accent, colors.onAccent)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  test.each(['tint', 'overlay'])('has readable text on its %s', (surface) => {
    const failingColors = [palette.accent, ...TEXT_COLORS].filter(
      (color) => calculateContrastRatio(color, palette[surface]) < MIN_CONTRAST_RATIO,
    );

    expect(failingColors).toEqual([]);
  });
});
