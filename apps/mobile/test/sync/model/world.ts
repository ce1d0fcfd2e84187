import { addMinutes, HOUR_MS, isOpenShift } from '@earthworks/shared';
import { ApiError, NetworkError } from '@/backend/errors';
import { StorageError } from '@/storage/errors';
import { checkedOut, loadDraft, shiftDraft, siteDraft } from '../support/drafts';
import { FAULTS } from '../support/faults';
import { foundCompany, type TestServer } from '../support/servers';
import { TestPhone } from '../support/test-phone';
import { Witness } from './witness';

const choose = <T>(items: readonly T[], pick: number): T | undefined => items[pick % items.length];

/** Three devices and a foreman's, and what happens to them. `phones` is in the order of SEATS in steps.ts. */
export async function createWorld(server: TestServer & { advance?; standIn? }) {
  const { admin, office, registers, hire } = await foundCompany(server);
  const [driver1, driver2] = [await hire('worker'), await hire('worker')];
  const first = await TestPhone.open(server, driver1);
  const otherPhone = await TestPhone.open(server, driver1);
  const foreman = await TestPhone.open(server, admin);
  const phones = [
    first,
    await TestPhone.open(server, driver1, first.disk),
    otherPhone,
    await TestPhone.open(server, driver2),
    foreman,
  ];
  const witness = new Witness();
  const delayed: (() => Promise<unknown>)[] = [];
  const syncing = new Set<TestPhone>();
  let restore: (() => void) | undefined;
  let edits = 0;

  async function save(phone: TestPhone, entity, draft, base?) {
    const seen = phone.replica.find(entity, draft.id) ?? base;
    try {
      witness.saved(phone, entity, await phone.save(entity, draft, base), seen);
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      await phone.restart();
      // A kill just after the write leaves a record that the user finds at the next start.
      const found = phone.replica.find(entity, draft.id);
      if (phone.state.pending.has(draft.id) && found.updatedAt !== seen?.updatedAt) {
        witness.saved(phone, entity, found, seen);
      }
    }
  }

  /** A driver picks from their own screen, and the foreman from a search. */
  async function edit(
    phone: TestPhone,
    entity: 'shift' | 'load',
    pick: number,
    change,
    filter = (_) => true,
  ) {
    const search = async () =>
      entity === 'load' ? (await office.searchLoads({})).loads : (await office.searchShifts({})).shifts;
    const listed = phone === foreman ? await search() : phone.state[`${entity}s`];
    const target = choose(
      listed.filter(filter).toSorted((a, b) => (a.id < b.id ? -1 : 1)),
      pick,
    );
    const record = target && (phone.state.pending.get(target.id)?.payload ?? target);
    if (record && !record.deleted)
      await save(phone, entity, change(record), phone === foreman ? target : undefined);
  }

  async function sync(phone: TestPhone, { faults = [], meanwhile = [], during = 0 } = {}) {
    if (syncing.has(phone)) return;
    syncing.add(phone);
    let count = 0;
    let mistake;
    try {
      await phone.sync(async (config, forward) => {
        const index = count++;
        const deliver = async () => witness.heard(config, await forward());
        if (faults[index] === 'delayed') delayed.push(deliver);
        const response = await (FAULTS[faults[index] ?? 'none'] ?? FAULTS.lostRequest)(config, deliver);
        if (index === during)
          for (const step of meanwhile) await run(step).catch((error) => (mistake = error));
        return response;
      });
    } catch (error) {
      if (![ApiError, NetworkError, StorageError].some((kind) => error instanceof kind)) throw error;
      // A 401 signs the user out, and they sign in again.
      if (error.status === 401) await phone.restart();
    } finally {
      syncing.delete(phone);
    }
    if (mistake) throw mistake;
  }

  async function discard(phone: TestPhone, recordId: string) {
    const { id, payload } = phone.state.pending.get(recordId);
    if (payload.deleted) witness.discardedDeletions.add(recordId);
    await phone.discard(recordId).catch(() => phone.restart());
    if (phone.state.pending.get(recordId)?.id !== id) witness.discarded(phone, recordId);
  }

  const refusedOn = (phone: TestPhone) => [...phone.state.pending.values()].filter(({ refusal }) => refusal);
  const newestSite = (phone: TestPhone) => [...phone.state.sites.keys()].sort().at(-1) ?? registers.siteId;

  const ACTIONS = {
    sync,
    checkIn: async (phone: TestPhone) => {
      if (phone.state.shifts.some(isOpenShift)) return;
      const at = { ...registers, siteId: newestSite(phone) };
      await save(phone, 'shift', shiftDraft(at, phone.userId, phone.now()));
    },
    addLoad: async (phone: TestPhone, { pick }) => {
      if (!phone.state.shifts.some(isOpenShift)) await ACTIONS.checkIn(phone);
      const shift = choose(phone.state.shifts.filter(isOpenShift), pick);
      if (shift)
        await save(phone, 'load', { ...loadDraft(registers, shift, phone.now()), note: `${++edits}` });
    },
    editLoad: (phone, { pick }) => edit(phone, 'load', pick, (load) => ({ ...load, note: `${++edits}` })),
    editShift: (phone, { pick }) =>
      edit(phone, 'shift', pick, (shift) => ({
        ...shift,
        startAt: addMinutes(shift.startAt, -1),
        breakMinutes: ++edits % 240,
      })),
    checkOut: (phone, { pick, isTooLong }) =>
      edit(
        phone,
        'shift',
        pick,
        (shift) => checkedOut(shift, (isTooLong ? 1000 : 300) + ++edits),
        isOpenShift,
      ),
    deleteLoad: (phone, { pick }) => edit(phone, 'load', pick, (load) => ({ ...load, deleted: true })),
    deleteShift: (phone, { pick }) => edit(phone, 'shift', pick, (shift) => ({ ...shift, deleted: true })),
    addSite: () => save(foreman, 'site', siteDraft(`Site ${++edits}`)),
    discard: async (phone: TestPhone, { pick }) => {
      const write = choose(refusedOn(phone), pick);
      if (write) await discard(phone, write.payload.id);
    },
    deliverDelayed: (_, { pick }) => delayed.splice(pick % delayed.length, 1)[0]?.(),
    crashSoon: (phone: TestPhone, { afterWrites }) => phone.storage.dieAfter(afterWrites),
    restart: (phone: TestPhone) => phone.restart(),
    fillDisk: (phone: TestPhone) => (phone.disk.capacity = phone.disk.size()),
    freeDisk: () => phones.forEach(({ disk }) => (disk.capacity = Infinity)),
    setClock: (phone: TestPhone, { skewMs }) =>
      phones.filter(({ disk }) => disk === phone.disk).forEach((tab) => (tab.clockSkewMs = skewMs)),
    backUp: () => (restore = server.standIn.logOf(admin.user).backUp()),
    restore: () => {
      if (restore) witness.wasRestored = true;
      restore?.();
    },
  };

  async function run(step) {
    server.advance?.(1000);
    await ACTIONS[step.kind](phones[step.seat], step);
    for (const phone of phones) {
      if (phone.storage.isDead()) await phone.restart();
      await phone.disk.settled();
      witness.looksAt(phone);
    }
  }

  async function syncAll() {
    // A foreman's site, a driver's check-out and the shift that waited for it each take a round.
    for (let round = 0; round < 4; round++) for (const phone of phones) await sync(phone);
    for (const phone of phones) await phone.disk.settled();
  }

  // Every history begins in mid-shift, with one of the driver's clocks fast.
  await run({ kind: 'addLoad', seat: 0, pick: 0 });
  for (const phone of phones) await sync(phone);
  otherPhone.clockSkewMs = HOUR_MS;

  return {
    phones,
    office,
    witness,
    run,
    /** The network works again, and everything that was delayed in it arrives last of all. */
    async heal() {
      ACTIONS.freeDisk();
      for (const phone of phones) await phone.restart();
      await syncAll();
      if (delayed.length === 0) return;
      for (const deliver of delayed.splice(0)) await deliver();
      await syncAll();
    },
    async discardAllRefused() {
      for (let round = 0; round < 3 && phones.some((phone) => refusedOn(phone).length > 0); round++) {
        for (const phone of phones) {
          for (const { payload } of refusedOn(phone)) await discard(phone, payload.id);
          await phone.disk.settled();
        }
        await syncAll();
      }
    },
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
