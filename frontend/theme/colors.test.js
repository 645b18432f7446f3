import { AVATAR_COLORS, DARK_COLORS, LIGHT_COLORS } from './colors';

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(colorPair) {
  const luminances = colorPair.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances) < 4.5;
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('text has a contrast of at least 4.5 in the %s scheme', (_, colors) => {
  const { surface, neutral, primary, secondary } = colors.tones;
  const colorPairs = [
    ...Object.values(colors.tones).map((tone) => [tone.text, tone.fill]),
    ...[surface, neutral, primary, secondary].map((tone) => [colors.textSecondary, tone.fill]),
    ...[colors.primary, colors.danger, ...Object.values(AVATAR_COLORS)].map((fill) => [
      colors.onFill,
      fill,
    ]),
  ];

  expect(colorPairs.filter(hasLowContrast)).toEqual([]);
});
