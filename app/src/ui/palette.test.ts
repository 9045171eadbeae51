import { describe, expect, test } from 'vitest';
import { BAND_COLORS, DARK, LIGHT, STAGE_COLORS, TONES, heroPalette } from './palette';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a: string, b: string) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_ON_GROUND = [
  ...['ink', 'muted', 'ember', 'better', 'worse', 'caution'].flatMap((text) =>
    ['canvas', 'surface', 'inset'].map((ground) => [text, ground]),
  ),
  ...Object.values(TONES).flatMap(({ text, fill }) => [
    [text, fill],
    ['ink', fill],
  ]),
  ['ink', 'raised'],
  ['onInk', 'ink'],
  ['onInk', 'worse'],
  ['onEmber', 'ember'],
];

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
  ['a light screen’s hero card', heroPalette(LIGHT)],
  ['a dark screen’s hero card', heroPalette(DARK)],
])('%s', (_, colors) => {
  test('text meets WCAG AA on every ground', () => {
    const faint = TEXT_ON_GROUND.filter(
      ([text, ground]) => contrast(colors[text], colors[ground]) < 4.5,
    );
    expect(faint).toEqual([]);
  });

  test('outlines and chart marks meet WCAG AA for graphics', () => {
    const marks = [colors.emberLine, ...Object.values({ ...BAND_COLORS, ...STAGE_COLORS })];
    expect(marks.filter((mark) => contrast(mark, colors.hero) < 3)).toEqual([]);
    expect(contrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

test('Undo stands out on the snackbar, which inverts the scheme', () => {
  expect(contrast(DARK.ember, LIGHT.ink)).toBeGreaterThanOrEqual(4.5);
  expect(contrast(LIGHT.ember, DARK.ink)).toBeGreaterThanOrEqual(4.5);
});
