import { expect, test } from 'vitest';
import { formatFor } from '@/i18n/format';
import { texts } from '@/i18n/texts';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const en = new Map(flatten(texts.en));
const fi = new Map(flatten(texts.fi));
const placeholders = (text) =>
  [...new Set(text.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort();

test('Finnish has every English text and no others', () => {
  expect([...fi.keys()].sort()).toEqual([...en.keys()].sort());
  expect([...en, ...fi].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('both languages fill in the same values', () => {
  for (const [key, text] of en) expect(placeholders(fi.get(key)), key).toEqual(placeholders(text));
});

test('a text with a count has both plural forms', () => {
  for (const [key, text] of en) {
    if (!text.includes('{{count}}')) continue;
    const stem = key.replace(/_(one|other)$/, '');
    expect([en.has(`${stem}_one`), en.has(`${stem}_other`)], key).toEqual([true, true]);
  }
});

test('numbers and dates follow the language', () => {
  const show = (format) => [
    format.quantity(18.5, 'pcs'),
    format.hours(8),
    format.typed(1000),
    format.time('2020-03-16T05:00:00.000Z', 'Europe/Helsinki'),
    format.day('2020-03-16'),
  ];
  expect(show(formatFor('en'))).toEqual([
    '18.5\u00A0pcs',
    '8.00',
    '1000',
    '07:00',
    expect.stringMatching(/^Mon,? 16 Mar 2020$/),
  ]);
  expect(show(formatFor('fi'))).toEqual(['18,5\u00A0kpl', '8,00', '1000', '07.00', 'ma 16.3.2020']);
});
