import { artColors, scenePalettes } from './artColors';
import { darkColors, lightColors } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance, as WCAG defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g)!.map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['page', 'card', 'sunken', 'accentSoft'] as const;

describe.each(Object.entries({ light: lightColors, dark: darkColors }))('%s theme', (_, colors) => {
  test.each([
    ['text', [...SURFACES, 'accentMuted', 'dangerSoft']],
    ['textMuted', [...SURFACES, 'hairline']],
    ['accentText', [...SURFACES, 'dangerSoft']],
    ['danger', [...SURFACES, 'dangerSoft']],
    ['done', SURFACES],
    ['onAccent', ['accent']],
    ['onInverse', ['inverse']],
  ] as const)('%s is legible on its backgrounds', (role, backgroundRoles) => {
    const failingRoles = backgroundRoles.filter(
      (background) => getContrast(colors[role], colors[background]) < MIN_TEXT_CONTRAST,
    );

    expect(failingRoles).toEqual([]);
  });
});

test.each(Object.entries(scenePalettes))("a stone's number is legible at %s", (_, { stone }) => {
  expect(getContrast(artColors.ink, stone)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
