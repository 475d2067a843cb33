import { darkPalette, lightPalette } from '../../src/theme/colors';
import { TONE_COLORS } from '../../src/theme/tones';

const TEXT_COLORS = ['onSurface', 'onSurfaceVariant'];
const SYNTAX_COLORS = Object.keys(lightPalette).filter(name =>
  name.startsWith('syntax'),
);
const CODE_SURFACES = [
  'surface',
  'background',
  'activeLine',
  'searchMatch',
  'errorContainer',
  'warningContainer',
  'successContainer',
];

function listPairs(textNames: string[], surfaceNames: string[]) {
  return textNames.flatMap(textName =>
    surfaceNames.map(surfaceName => [textName, surfaceName]),
  );
}

const COLOR_PAIRS = [
  ...listPairs([...TEXT_COLORS, ...SYNTAX_COLORS], CODE_SURFACES),
  ...listPairs(
    [...TEXT_COLORS, 'primary', 'error'],
    ['background', 'surface', 'surfaceContainer'],
  ),
  ...listPairs(TEXT_COLORS, ['primaryContainer']),
  ...Object.values(TONE_COLORS).map(({ content, container }) => [
    content,
    container,
  ]),
  ['onPrimary', 'primary'],
];

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function getRelativeLuminance(color: string) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map(byte => byte / 255)
    .map(channel =>
      channel > 0.04045 ? ((channel + 0.055) / 1.055) ** 2.4 : channel / 12.92,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const ratio =
    (getRelativeLuminance(firstColor) + 0.05) /
    (getRelativeLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

it.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('gives all text a contrast of 4.5:1 in the %s theme', (_, palette) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([text, surface]) =>
      !(getContrastRatio(palette[text], palette[surface]) >= 4.5),
  );
  expect(failingPairs).toEqual([]);
});
