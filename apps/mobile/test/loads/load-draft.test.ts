import { describe, expect, test } from 'vitest';
import { EMPTY_ENTRY, erased, withKey } from '@/features/loads/keypad-entry';
import { doubtsAbout } from '@/features/loads/load-doubts';
import {
  checkDraft,
  draftOf,
  enteredFields,
  isCarriedOver,
  repeatOf,
  withMaterial,
} from '@/features/loads/load-draft';
import { anotherLike, missedLoadTime } from '@/features/loads/missed-load';
import { formatFor } from '@/i18n/format';
import { Cab, CLAY, weighing } from './cab';

const format = formatFor('en');
const AT = '2026-03-16T08:00:00.000Z';
const context = { now: Date.parse(AT), mayPick: (_, id) => id !== 'archived' };
const cab = () => new Cab().checkIn();
const saved = cab().loadOf({ quantity: 21.373, otherSiteId: 'quarry', ticket: 'T-1', note: 'Wet', at: AT });

describe('Repeat last', () => {
  const { shift } = cab();
  const next = { id: 'next', siteId: 'south', vehicleId: 'XYZ-789' };

  test('copies the load and its note, with a fresh time and no ticket', () => {
    expect(repeatOf(saved, shift, shift, format)).toMatchObject({
      quantity: '21.373',
      otherSiteId: 'quarry',
      note: 'Wet',
      ticket: '',
      at: null,
    });
  });

  test('follows the present shift’s site and vehicle, and keeps a counted truck', () => {
    expect(repeatOf(saved, shift, next, format)).toMatchObject({ siteId: null, vehicleId: null });
    expect(repeatOf({ ...saved, vehicleId: 'T1' }, shift, next, format).vehicleId).toBe('T1');
  });
});

test('choosing a material brings back its last unit, direction and other end, where that can be used', () => {
  const { register, archived } = cab();
  const clay = { id: 'clay', defaultUnit: 'm3' };
  const last = { unit: 't', direction: 'out', otherSiteId: 'tip' };
  expect(withMaterial(clay, undefined, 'north', register)).toEqual({ materialId: 'clay', unit: 'm3' });
  expect(withMaterial(clay, last, 'north', register)).toEqual({ materialId: 'clay', ...last });
  expect(withMaterial(clay, last, 'tip', register).otherSiteId).toBeNull();
  archived.add('tip');
  expect(withMaterial(clay, last, 'north', register).otherSiteId).toBeNull();
});

test('a quantity is carried over when the form’s material has had it', () => {
  const draft = draftOf(saved, formatFor('fi'));
  expect(isCarriedOver(draft, [saved])).toBe(true);
  expect(isCarriedOver({ ...draft, quantity: '21,4' }, [saved])).toBe(false);
  expect(isCarriedOver({ ...draft, materialId: null }, [saved])).toBe(false);
});

test.each([
  [{ siteId: 'archived' }, { site: true }],
  [{ vehicleId: 'archived' }, { vehicle: true }],
  [{ materialId: 'archived' }, { material: true }],
  [{ otherSiteId: 'archived' }, { otherSite: 'archived' }],
  [{ otherSiteId: 'north' }, { otherSite: 'same' }],
  [{ ticket: 'x'.repeat(31) }, { ticket: true }],
  [{ quantity: '1,250', unit: 'pcs' }, { quantity: { problem: 'out_of_range' } }],
  [{ at: '2026-03-17T08:01:00.000Z' }, { at: true }],
])('a form with %j is not saved', (fields, problems) => {
  expect(checkDraft({ ...draftOf(saved, format), ...fields }, context)).toEqual({ values: null, problems });
});

test('a correction is not held up by what the load already had', () => {
  const edited = { ...saved, quantity: 1.125, unit: 'pcs', otherSiteId: 'north' };
  const draft = { ...draftOf(edited, formatFor('fi')), note: 'Checked' };
  expect(checkDraft(draft, { ...context, edited }).values).toMatchObject({
    quantity: 1.125,
    note: 'Checked',
  });
});

test('a correction holds only the entered fields, and a quantity with its unit', () => {
  expect(enteredFields(saved, { note: '' })).toEqual({ note: 'Wet' });
  expect(enteredFields(saved, { quantity: '' })).toEqual({ quantity: 21.373, unit: 't' });
});

describe('a load is doubted', () => {
  test('at 1.85 after three of 20, and not at the 20 after it', () => {
    const day = cab().log(...weighing(20, 20, 20));
    expect(doubtsAbout(day.loadOf({ quantity: 1.85 }), day.loads)).toEqual({ usual: 20, sameTicket: null });
    day.log({ quantity: 1.85 });
    expect(doubtsAbout(day.loadOf({ quantity: 20 }), day.loads)).toBeNull();
  });

  test('against its own haul, and not a larger truck’s', () => {
    const day = cab().log({ quantity: 2, vehicleId: 'van' }, ...weighing(20, 20, 20));
    expect(doubtsAbout(day.loadOf({ quantity: 2, vehicleId: 'van' }), day.loads)).toBeNull();
  });

  test('for a ticket on another load, however it is written', () => {
    for (const ticket of ['t-1', 'T1', 'T 001', 'T–1\u200B'])
      expect(doubtsAbout({ ...saved, ticket }, [saved]).sameTicket).toBe(saved);
    for (const ticket of ['T-2', 'T-10', 'R-1'])
      expect(doubtsAbout({ ...saved, ticket }, [saved])).toBeNull();
    expect(doubtsAbout({ ...saved, ticket: 't-1' }, [saved], saved)).toBeNull();
  });
});

test('a missed load starts in its shift’s last minute, like the last one but for a weight or a ticket', () => {
  expect(missedLoadTime({ startAt: '2026-03-16T05:00:00.000Z', endAt: AT })).toBe('2026-03-16T07:59:00.000Z');
  const usual = cab().log(CLAY).loads;
  const weighed = cab().log(...weighing(18, 19, 20)).loads;
  expect(anotherLike(usual[0], usual, format)).toMatchObject({ materialId: 'clay', quantity: '12' });
  expect(anotherLike(weighed[0], weighed, format)).toMatchObject({ materialId: 'rock', quantity: '' });
  expect(anotherLike(saved, [], format)).toMatchObject({ quantity: '', ticket: '', note: '' });
});

test('the keypad takes one decimal mark, and types and erases in the chosen cell', () => {
  const weight = [...'18,,42'].reduce(withKey, EMPTY_ENTRY);
  const entry = erased([...'5011'].reduce(withKey, { ...weight, cell: 'ticket' }));
  expect(entry).toMatchObject({ quantity: '18,42', ticket: '501' });
});
