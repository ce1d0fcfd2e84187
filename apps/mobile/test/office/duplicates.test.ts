import { expect, it } from 'vitest';
import { findDuplicate } from '@/features/registers/duplicates';

const registerOf = (...items) =>
  new Map(items.map((item, index) => [`${index}`, { id: `${index}`, status: 'active', ...item }]));

it.each([
  ['XYZ-789', 'xyz 789', true],
  ['Crushed rock 0–32', 'crushedrock 0/32\u200b', true],
  ['Crushed rock 0–32', 'Crushed rock 03–2', false],
  ['Gravel 1-16', 'Gravel 116', false],
  ['Säde', 'Sade', false],
  ['?', '!', false],
])('%j and %j are one name: %s', (held, name, isSame) => {
  expect(findDuplicate('material', registerOf({ name: held }), 'new', { name }) !== undefined).toBe(isSame);
});

it('lets two sites share a name only if their customers differ', () => {
  const sites = registerOf({ name: 'Yard', customerName: 'Acme' }, { name: 'Pit', customerName: null });
  expect(findDuplicate('site', sites, 'new', { name: 'Yard', customerName: 'Bolt' })).toBeUndefined();
  expect(findDuplicate('site', sites, 'new', { name: 'yard', customerName: 'ACME' })?.id).toBe('0');
  expect(findDuplicate('site', sites, '0', { name: 'Pit', customerName: '' })?.id).toBe('1');
});

it('lets an old duplicate keep its name, and offers the active one for a new one', () => {
  const vehicles = registerOf({ registration: 'A-1', status: 'archived' }, { registration: 'A1' });
  expect(findDuplicate('vehicle', vehicles, '0', { registration: 'A-1' })).toBeUndefined();
  expect(findDuplicate('vehicle', vehicles, 'new', { registration: 'a-1' })?.id).toBe('1');
});
