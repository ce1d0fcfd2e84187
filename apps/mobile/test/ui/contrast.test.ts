import { describe, expect, test } from 'vitest';
import { GROUNDS, palettes, TONES } from '@/theme/palettes';

function luminance(colour) {
  const [r, g, b] = [1, 3, 5]
    .map((index) => parseInt(colour.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

test('the measure gives the ratios that WCAG states', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  const below = (least, pairs) => pairs.filter(([a, b]) => contrast(palette[a], palette[b]) < least);

  test('keeps every text at 4.5 to its ground', () => {
    const pairs = TONES.flatMap((tone) => GROUNDS.map((ground) => [tone, ground]));
    expect(below(4.5, [...pairs, ['onAccent', 'accent'], ['onAccent', 'accentPressed']])).toEqual([]);
  });

  test('keeps the outline of an input at 3', () => {
    expect(
      below(3, [
        ['outline', 'background'],
        ['outline', 'surface'],
      ]),
    ).toEqual([]);
  });
});
