import { COLORS_BY_SCHEME } from './theme';

const TEXT_COLOR_NAMES = ['textPrimary', 'textSecondary', 'accent', 'income', 'warning', 'danger'];
const BACKGROUND_NAMES = ['background', 'surface', 'surfaceRaised'];
const COLOR_PAIRS = [
  ['onAccent', 'accent'],
  ...TEXT_COLOR_NAMES.flatMap((text) => BACKGROUND_NAMES.map((background) => [text, background])),
];

// WCAG 2 relative luminance.
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['dark', 'light'])('every %s text color has a contrast of at least 5:1 on its backgrounds', (scheme) => {
  const colors = COLORS_BY_SCHEME[scheme];

  expect(COLOR_PAIRS.filter(([text, background]) => computeContrast(colors[text], colors[background]) < 5)).toEqual([]);
});
