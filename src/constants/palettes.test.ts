import { palettes } from './palettes';
import { colors, moduleColors } from './theme';
import { calculateContrastRatio } from '../../test/support/contrast-ratio';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS = [
  colors.text,
  colors.textSecondary,
  colors.textTertiary,
  colors.dangerText,
  colors.warning,
  ...Object.values(moduleColors),
];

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
