import { DAY_MS, MAX_REPLACED_WRITES } from '@earthworks/shared';
import { describe, expect, it } from 'vitest';
import { WRITES_PER_BATCH } from '@/features/sync/push';
import { crew } from './support/crew';
import { checkedOut, nextId, siteDraft } from './support/drafts';
import { FAULTS } from './support/faults';
import { reply } from './support/servers';
import { once, TestPhone } from './support/test-phone';

describe('saving', () => {
  it('stores a record and its pending write in one operation, and both survive a restart', async () => {
    const { phone, checkIn } = await crew();
    const keysBefore = phone.disk.texts.size;
    const shift = await checkIn();
    expect(phone.disk.texts.size).toBe(keysBefore + 1);

    await phone.restart();
    expect(phone.state.shifts).toEqual([shift]);
    expect(phone.state.pending.get(shift.id)).toMatchObject({
      entity: 'shift',
      payload: shift,
      isNew: true,
      refusal: null,
    });
  });

  it('refuses an invalid record and stores nothing', async () => {
    const { phone, checkIn, addLoad } = await crew();
    await expect(addLoad(await checkIn(), { quantity: 0 })).rejects.toThrow('above 0');
    await phone.restart();
    expect(phone.state.loads).toEqual([]);
  });

  it('keeps a queue from other users of the device, and from other servers', async () => {
    const { server, phone, hire, checkIn, log } = await crew();
    await checkIn();
    const otherUser = await TestPhone.open(server, await hire('foreman'), phone.disk);
    const otherServer = await TestPhone.open(
      { ...server, url: 'http://other.test' },
      phone.session,
      phone.disk,
    );
    for (const other of [otherUser, otherServer]) {
      await other.sync();
      expect(other.state).toMatchObject({ shifts: [], pending: new Map() });
    }
    expect(log.records.shift.size).toBe(0);
  });

  it('does not let a form opened before the check-out reopen the shift', async () => {
    const { phone, checkIn, log } = await crew();
    const open = await checkIn();
    const { endAt } = await phone.save('shift', checkedOut(open));
    await phone.save('shift', { ...open, vehicleId: null }, open);
    await phone.sync();
    expect(log.records.shift.get(open.id)).toMatchObject({ state: 'closed', endAt, vehicleId: null });
  });
});

describe('sending', () => {
  it('sends registers, then closed and deleted shifts, then the open shift, then loads', async () => {
    const { foreman, checkIn, addLoad } = await crew();
    const open = await checkIn(foreman);
    const load = await addLoad(open, {}, foreman);
    const closed = await foreman.save('shift', checkedOut({ ...open, id: nextId() }));
    const deleted = await checkIn(foreman, { deleted: true });
    const site = await foreman.save('site', siteDraft());
    await foreman.sync();
    expect(foreman.batches()).toMatchObject([
      [site, closed, deleted, open, load].map((payload) => ({ payload })),
    ]);
    expect(foreman.state.pending.size).toBe(0);
  });

  it('keeps a write’s id on a resend, and gives an edit a new one that names the old', async () => {
    const { phone, checkIn } = await crew();
    const shift = await checkIn();
    await expect(phone.sync(FAULTS.lostRequest)).rejects.toThrow();
    await expect(phone.sync(FAULTS.lostRequest)).rejects.toThrow();
    await phone.save('shift', checkedOut(shift));
    await phone.sync();

    const [[first], [resent], edits] = phone.batches();
    expect(resent).toEqual(first);
    expect(edits).toMatchObject([{ replaces: [first.id], payload: { state: 'closed' } }]);
    expect(edits[0].id).not.toBe(first.id);
  });

  it.each(['lostRequest', 'lostReply', 'cutOff', 'logInPage', 'wrongReply', 'serverFault', 'unauthorized'])(
    'keeps a write queued, without a badge, after %s',
    async (fault) => {
      const { phone, checkIn, log } = await crew();
      const { id } = await checkIn();
      await expect(phone.sync(FAULTS[fault])).rejects.toThrow();
      expect(phone.state.pending.get(id).refusal).toBeNull();
      await phone.sync();
      expect([phone.state.pending.size, log.records.shift.size]).toEqual([0, 1]);
    },
  );

  it('keeps an edit made while the earlier version is in flight', async () => {
    const { phone, checkIn, addLoad, log } = await crew();
    const load = await addLoad(await checkIn());
    await phone.sync(
      once('/sync', async (_, forward) => {
        await phone.save('load', { ...load, quantity: 20 });
        return forward();
      }),
    );
    expect([phone.state.loads[0].quantity, log.records.load.get(load.id).quantity]).toEqual([20, 20]);
  });

  it('sends nothing more once the user has signed out', async () => {
    const { phone, checkIn, addLoad } = await crew();
    const shift = await checkIn();
    for (let count = 0; count < WRITES_PER_BATCH; count++) await addLoad(shift);
    await expect(phone.sync((_, forward) => (phone.replica.close(), forward()))).rejects.toThrow();
    expect(phone.requests).toHaveLength(1);
  });

  it('drains two weeks offline, 840 loads, in four calls', async () => {
    const { server, phone, checkIn, addLoad, log } = await crew();
    for (let day = 0; day < 14; day++) {
      const shift = await checkIn();
      for (let count = 0; count < 60; count++) await addLoad(shift);
      await phone.save('shift', checkedOut(shift));
      server.advance(DAY_MS);
    }
    await phone.sync();
    expect(phone.batches()).toHaveLength(4);
    expect([log.records.load.size, log.records.shift.size, phone.state.pending.size]).toEqual([840, 14, 0]);
  });

  it('sends a record that was edited more often than a write can list, and tells of no conflict', async () => {
    const { foreman, registers, log } = await crew();
    for (let edit = 1; edit <= MAX_REPLACED_WRITES + 5; edit++) {
      await foreman.edit('site', registers.siteId, { name: `Site ${edit}` });
    }
    await foreman.sync();
    expect(foreman.state).toMatchObject({ pending: new Map(), notices: [] });
    expect(log.records.site.get(registers.siteId).name).toBe('Site 25');
  });

  it('halves a batch that a proxy finds too large', async () => {
    const { phone, checkIn, addLoad, log } = await crew();
    const shift = await checkIn();
    for (let count = 0; count < 20; count++) await addLoad(shift);
    await phone.sync(async (config, forward) =>
      config.data?.length > 3000 ? reply(config, 413, 'Too large') : forward(),
    );
    expect([log.records.load.size, phone.state.pending.size]).toEqual([20, 0]);
  });
});
