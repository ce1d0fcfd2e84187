import { HOUR_MS } from '@earthworks/shared';
import { describe, expect, it } from 'vitest';
import { crew } from './support/crew';
import { FAULTS } from './support/faults';
import { once, TestPhone } from './support/test-phone';

/** Helsinki time on the stand-in's day. */
const at = (time: string) => new Date(`2026-03-16T${time}:00+02:00`).toISOString();
const closedAt = (time: string) => ({ state: 'closed', endAt: at(time) });

/** The foreman changes a record, and the worker, who has no signal, changes it later. */
async function clash(entity, foremans: object, workers: object, { isSuggested = false, quantity = 12 } = {}) {
  const { server, phone, foreman, checkIn, addLoad, officeEdits, log } = await crew();
  const shift = await checkIn();
  const shown = entity === 'shift' ? shift : await addLoad(shift, { quantity });
  await phone.sync();
  server.advance(12 * HOUR_MS);
  await officeEdits(entity, shown.id, foremans);
  server.advance(1000);
  await phone.saveAll([{ entity, shown, changes: workers, isSuggested }]);
  await phone.sync();
  await foreman.sync();
  const stored = log.records[entity].get(shown.id);
  expect(phone.replica.find(entity, shown.id)?.updatedAt).toBe(stored.updatedAt);
  return { server, foreman, stored, workerHears: phone.state.notices, foremanHears: foreman.state.notices };
}

describe('the worker is offline and saves last', () => {
  it('keeps a corrected quantity beside a new note', async () => {
    expect(await clash('load', { quantity: 19.9 }, { note: 'Wet' }, { quantity: 13 })).toMatchObject({
      stored: { quantity: 19.9, note: 'Wet' },
      workerHears: [{ kind: 'changed', mine: { quantity: 13 } }],
      foremanHears: [],
    });
  });

  it('gives one field to the newer edit, and tells the foreman on each of his devices', async () => {
    const { server, foreman, ...result } = await clash(
      'load',
      { quantity: 16.4, note: 'Slip' },
      { quantity: 12.5 },
    );
    const told = [{ kind: 'lost', mine: { quantity: 16.4 }, theirs: { quantity: 12.5 } }];
    expect(result).toMatchObject({ stored: { quantity: 12.5, note: 'Slip' }, foremanHears: told });
    const laptop = await TestPhone.open(server, foreman.session);
    await laptop.sync();
    expect(laptop.state.notices).toMatchObject(told);
  });

  it('keeps a quantity and its unit together', async () => {
    const { stored } = await clash('load', { unit: 'm3' }, { quantity: 14 });
    expect(stored).toMatchObject({ quantity: 14, unit: 't' });
  });

  it('keeps a corrected start under a check-out', async () => {
    expect(await clash('shift', { startAt: at('08:30') }, closedAt('11:27'))).toMatchObject({
      stored: { startAt: at('08:30'), endAt: at('11:27'), hours: 3 },
      foremanHears: [],
    });
  });

  it('takes the check-out’s own start when the corrected one lies after its end', async () => {
    expect(await clash('shift', { startAt: at('12:00') }, closedAt('11:27'))).toMatchObject({
      stored: { startAt: at('07:00'), endAt: at('11:27') },
      foremanHears: [{ mine: { startAt: at('12:00') } }],
    });
  });

  it('keeps a check-out that a later start on an open copy does not fit', async () => {
    expect(await clash('shift', closedAt('11:27'), { startAt: at('12:00') })).toMatchObject({
      stored: { startAt: at('07:00'), ...closedAt('11:27') },
      workerHears: [{ kind: 'lost', mine: { startAt: at('12:00') } }],
    });
  });

  it('lets a suggested end yield to a stored one', async () => {
    expect(await clash('shift', closedAt('22:00'), closedAt('18:00'), { isSuggested: true })).toMatchObject({
      stored: { endAt: at('22:00') },
      workerHears: [{ kind: 'lost', mine: { endAt: at('18:00') } }],
      foremanHears: [],
    });
  });

  it('gives the end to the newer check-out', async () => {
    expect(await clash('shift', closedAt('15:00'), closedAt('18:00'))).toMatchObject({
      stored: { endAt: at('18:00') },
      foremanHears: [{ kind: 'lost', mine: { endAt: at('15:00') } }],
    });
  });

  it('tells the foreman when a deletion takes his correction with it', async () => {
    expect(await clash('load', { quantity: 16.4 }, { deleted: true })).toMatchObject({
      workerHears: [],
      foremanHears: [{ mine: { quantity: 16.4, deleted: false }, theirs: { deleted: true } }],
    });
  });
});

it.each(['first', 'last'])('keeps 8.00 h when a second device’s suggested end arrives %s', async (order) => {
  const { server, phone, checkIn, log } = await crew();
  const shown = await checkIn();
  await phone.sync();
  const spare = await TestPhone.open(server, phone.session);
  await spare.sync();
  server.advance(9 * HOUR_MS);
  await phone.edit('shift', shown.id, { ...closedAt('15:30'), breakMinutes: 30 });
  server.advance(15 * HOUR_MS);
  await spare.saveAll([{ entity: 'shift', shown, changes: closedAt('09:00'), isSuggested: true }]);
  for (const device of order === 'first' ? [spare, phone, spare] : [phone, spare]) await device.sync();
  expect(log.records.shift.get(shown.id).hours).toBe(8);
  expect(spare.state.notices).toMatchObject([{ kind: 'lost', mine: { endAt: at('09:00') } }]);
});

it.each([
  ['a newer edit', { quantity: 14 }],
  ['a deletion', { deleted: true }],
])('tells a foreman whose late edit loses to %s, on his other device too', async (_, workers) => {
  const { server, phone, foreman, syncedLoad, log } = await crew();
  const { load } = await syncedLoad();
  server.advance(1000);
  await foreman.save('load', { id: load.id, quantity: 16.4 }, log.records.load.get(load.id));
  server.advance(1000);
  await phone.edit('load', load.id, workers);
  await phone.sync();
  await foreman.sync();
  const laptop = await TestPhone.open(server, foreman.session);
  await laptop.sync();
  for (const { state } of [foreman, laptop]) {
    expect(state.notices).toMatchObject([{ mine: { quantity: 16.4 }, theirs: workers }]);
  }
});

it('renames a site that another foreman has archived and given a customer', async () => {
  const { server, foreman, hire, registers, log } = await crew();
  const other = await TestPhone.open(server, await hire('foreman'));
  await other.sync();
  await foreman.edit('site', registers.siteId, { status: 'archived', customerName: 'Road Authority' });
  await foreman.sync();
  server.advance(30_000);
  await other.edit('site', registers.siteId, { name: 'South Road' });
  for (const device of [other, foreman]) await device.sync();
  expect(log.records.site.get(registers.siteId)).toMatchObject({
    name: 'South Road',
    status: 'archived',
    customerName: 'Road Authority',
  });
  expect([foreman.state.notices, other.state.notices]).toEqual([[], []]);
});

it('lets a phone take back an edit whose reply was lost, and tells nobody', async () => {
  const { phone, checkIn, addLoad, log } = await crew();
  const { id } = await addLoad(await checkIn(), { quantity: 12 });
  await phone.sync();
  await phone.edit('load', id, { quantity: 13 });
  await expect(phone.sync(once('/sync', FAULTS.lostReply))).rejects.toThrow();
  await phone.edit('load', id, { quantity: 12 });
  await phone.sync();
  expect([log.records.load.get(id).quantity, phone.state.notices]).toEqual([12, []]);
});

it('judges each queued field by its own time, not by that of the last edit', async () => {
  const { server, phone, syncedLoad, officeEdits, log } = await crew();
  const { load } = await syncedLoad();
  await phone.edit('load', load.id, { quantity: 20 });
  await officeEdits('load', load.id, { quantity: 21 });
  server.advance(1000);
  await phone.edit('load', load.id, { note: 'Wet' });
  await phone.sync();
  expect(log.records.load.get(load.id)).toMatchObject({ quantity: 21, note: 'Wet' });
});
