import { ACCENTS } from '../domain/preferences';
import { buildDarkroomPalette, buildPalette, type Palette } from './palettes';

const TEXT_ON_FILL: [keyof Palette, keyof Palette][] = [
  ['text', 'accentTint'],
  ['secondaryText', 'background'],
  ['secondaryText', 'surface'],
  ['secondaryText', 'accentTint'],
  ['accentText', 'background'],
  ['accentText', 'surface'],
  ['accentText', 'accentTint'],
  ['onAccent', 'accent'],
  ['error', 'surface'],
  ['error', 'errorTint'],
  ['onError', 'error'],
  ['onHero', 'hero'],
];

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return total + weight * linear;
  }, 0);
}

function computeContrast(first: string, second: string): number {
  const luminances = [first, second].map(
    color => computeLuminance(color) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(['light', 'dark'] as const)('the %s scheme', scheme => {
  test.each(ACCENTS)(
    'keeps a text contrast of 4.5 with the %s accent',
    accent => {
      const palette = buildPalette(scheme, accent);

      const lowContrastPairs = TEXT_ON_FILL.filter(
        ([text, fill]) => computeContrast(palette[text], palette[fill]) < 4.5,
      );

      expect(lowContrastPairs).toEqual([]);
    },
  );
});

test.each([20, 55, 100])(
  'the red palette has no green or blue at brightness %d',
  brightness => {
    const greenAndBlue = Object.values(
      buildDarkroomPalette('red', brightness),
    ).map(color => color.slice(3, 7));

    expect(new Set(greenAndBlue)).toEqual(new Set(['0000']));
  },
);

test('brightness scales the darkroom colour', () => {
  expect(buildDarkroomPalette('amber', 50).text).toBe('#805000');
});
