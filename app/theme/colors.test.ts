import { type ColorName, darkColors, lightColors } from './colors';
import { opacities } from './metrics';

const MIN_TEXT_CONTRAST = 4.5;
const STATUS_COLORS: ColorName[] = [
  'secondaryText',
  'accent',
  'success',
  'warning',
  'error',
];
const COLOR_PAIRS: [foreground: ColorName, background: ColorName][] = [
  ...STATUS_COLORS.map((name): [ColorName, ColorName] => [name, 'page']),
  ...STATUS_COLORS.map((name): [ColorName, ColorName] => [name, 'card']),
  ['text', 'fill'],
  ['text', 'raisedFill'],
  ['secondaryText', 'fill'],
  ['secondaryText', 'accentTint'],
  ['error', 'fill'],
  ['accent', 'accentTint'],
  ['onAccent', 'accentFill'],
  ['onAccent', 'notification'],
];

type Rgb = [red: number, green: number, blue: number];

function parseHexColor(hexColor: string): Rgb {
  const parseChannel = (offset: number) =>
    parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

function blendColors(foreground: Rgb, background: Rgb, opacity: number): Rgb {
  const blendChannel = (index: 0 | 1 | 2) =>
    foreground[index] * opacity + background[index] * (1 - opacity);
  return [blendChannel(0), blendChannel(1), blendChannel(2)];
}

// Relative luminance and contrast ratio as defined by WCAG 2.
function getLuminance([red, green, blue]: Rgb) {
  const linearize = (channel: number) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  return (
    0.2126 * linearize(red) +
    0.7152 * linearize(green) +
    0.0722 * linearize(blue)
  );
}

function getContrastRatio(foreground: Rgb, background: Rgb) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_scheme, colors) => {
  it.each(COLOR_PAIRS)(
    'gives %s on %s a contrast of at least 4.5',
    (foreground, background) => {
      const ratio = getContrastRatio(
        parseHexColor(colors[foreground]),
        parseHexColor(colors[background]),
      );

      expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(STATUS_COLORS)(
    'gives a %s badge on a card a contrast of at least 4.5',
    name => {
      const foreground = parseHexColor(colors[name]);
      const background = blendColors(
        foreground,
        parseHexColor(colors.card),
        opacities.badgeTint,
      );

      expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});
