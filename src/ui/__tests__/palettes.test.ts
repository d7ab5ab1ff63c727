import { fixedColours, kindColours, palettes } from '../palettes';

/** Red, green and blue of a colour, laid over `ground` if it is translucent. */
function channels(colour, ground = '#000000'): number[] {
  if (colour.startsWith('#')) return colour.match(/\w\w/g).map((pair) => parseInt(pair, 16));
  const [red, green, blue, alpha] = colour.match(/[\d.]+/g).map(Number);
  return channels(ground).map((under, at) => [red, green, blue][at] * alpha + under * (1 - alpha));
}

function luminance(rgb) {
  const [red, green, blue] = rgb.map((value) =>
    value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

function contrast(text, ground, page?) {
  const both = [luminance(channels(text)), luminance(channels(ground, page))];
  return Math.max(...both) / Math.min(...both);
}

const pairs = [
  ...['text', 'secondary', 'accent', 'busy', 'failure'].flatMap((text) =>
    ['page', 'card', 'tile', 'raised', 'accentTint'].map((ground) => [text, ground]),
  ),
  ['secondary', 'track'],
  ['text', 'busyTint'],
  ['onAccent', 'accentFill'],
  ['onStatus', 'failure'],
];

test.each(['light', 'dark'])('text in the %s palette meets WCAG AA', (name) => {
  const palette = palettes[name];
  const weak = pairs.filter(
    ([text, ground]) => contrast(palette[text], palette[ground], palette.page) < 4.5,
  );
  expect(weak).toEqual([]);
});

test('the letters on every file type icon meet WCAG AA', () => {
  const weak = Object.entries(kindColours).filter(
    ([, fill]) => contrast(fixedColours.paper, fill) < 4.5,
  );
  expect(weak).toEqual([]);
});
