import { darkColors, lightColors } from '../../src/themes/colors';

// Relative luminance and contrast ratio as defined by WCAG 2.
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs = [
  ...['background', 'surface', 'card', 'input', 'successTint'].flatMap(fill =>
    ['text', 'textMuted', 'success', 'danger'].map(text => [text, fill]),
  ),
  ...['danger', 'warning', 'info'].map(tone => [tone, `${tone}Tint`]),
  ['onAccent', 'accent'],
  ['onBrandMuted', 'brand'],
  ['onBrandMuted', 'brandInactive'],
];

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('keeps text contrast at 4.5 or more in the %s scheme', (_scheme, colors) => {
  const failingPairs = textPairs.filter(
    ([text, fill]) => computeContrast(colors[text], colors[fill]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});
