import { darkTheme, lightTheme } from '../../../constants/theme';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['accent', 'success', 'warning', 'danger'];
const TEXT_COLORS = ['text', 'body', 'muted'];
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

const COLOR_PAIRS = [
  ['onPrimary', 'primary'],
  ['text', 'highlight'],
  ...['background', 'surface', 'input'].flatMap((fill) =>
    [...TEXT_COLORS, ...TONES].map((text) => [text, fill]),
  ),
  ...TONES.flatMap((tone) => [...TEXT_COLORS, 'accent', tone].map((text) => [text, `${tone}Tint`])),
];

const computeLuminance = (hexColor) =>
  hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((total, value, index) => total + value * LUMINANCE_WEIGHTS[index], 0);

const computeContrastRatio = (...hexColors) => {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

it.each([
  ['dark', darkTheme],
  ['light', lightTheme],
])('gives %s text a contrast of 4.5 on every fill', (_name, { colors }) => {
  const weakPairs = COLOR_PAIRS.filter(
    ([text, fill]) => computeContrastRatio(colors[text], colors[fill]) < MIN_CONTRAST_RATIO,
  );

  expect(weakPairs).toEqual([]);
});
