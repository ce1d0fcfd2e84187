import { HOUR_MS, isOpenShift, sameContent, shareField } from '@earthworks/shared';
import { ApiError, NetworkError } from '@/backend/errors';
import { StorageError } from '@/storage/errors';
import { editedFields } from '@/storage/slot';
import { loadDraft, shiftDraft, siteDraft } from '../support/drafts';
import { FAULTS } from '../support/faults';
import { MemoryDisk } from '../support/memory-disk';
import { foundCompany, type TestServer } from '../support/servers';
import { TestPhone } from '../support/test-phone';
import { createEdits } from './edits';
import { OldApp } from './old-app';
import { Witness } from './witness';

const choose = <T>(items: readonly T[], pick: number): T | undefined => items[pick % items.length];

/** Two drivers' and two foremen's devices, and what happens to them. `phones` is in the order of SEATS in steps.ts. */
export async function createWorld(server: TestServer & { advance?; standIn? }) {
  const { admin, office, registers, hire } = await foundCompany(server);
  const [driver1, driver2] = [await hire('worker'), await hire('worker')];
  const first = await TestPhone.open(server, driver1);
  const otherPhone = await TestPhone.open(server, driver1, new MemoryDisk('ios'));
  const foremen = [
    await TestPhone.open(server, admin),
    await TestPhone.open(server, await hire('foreman'), new MemoryDisk('ios')),
  ];
  const phones = [
    first,
    await TestPhone.open(server, driver1, first.disk),
    otherPhone,
    await TestPhone.open(server, driver2, new MemoryDisk('android')),
    ...foremen,
  ];
  const witness = new Witness();
  const edits = createEdits();
  const oldDevice = { userId: driver1.user.id, disk: new MemoryDisk('ios'), isFromOldApp: true };
  // Its user discards whatever is refused.
  const oldApp = new OldApp(server, driver1, (recordId, isRefused) => {
    for (const change of witness.changes.filter(
      ({ disk, id }) => disk === oldDevice.disk && id === recordId,
    )) {
      change[isRefused ? 'isDiscarded' : 'isTold'] = true;
    }
  });
  const delayed: (() => Promise<unknown>)[] = [];
  const syncing = new Set<TestPhone>();
  let restore: (() => void) | undefined;

  async function save(phone: TestPhone, wanted) {
    const { id } = wanted.draft ?? wanted.shown;
    const writeBefore = phone.state.pending.get(id)?.id;
    try {
      await phone.saveAll([wanted]);
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      if (!phone.storage.isDead())
        return void witness.failedValues.add((wanted.draft ?? wanted.changes).note);
      // A kill just after the write leaves a record that the user finds at the next start.
      await phone.restart();
      if (phone.state.pending.get(id)?.id === writeBefore) return;
    }
    witness.saved(phone, wanted);
  }

  /** What a user can open: a driver's own screen, or a foreman's search under his unsent edits. */
  async function listed(phone: TestPhone | undefined, entity) {
    if (!phone) return oldApp.shown(entity);
    if (entity === 'site') return foremen.includes(phone) ? [...phone.state.sites.values()] : [];
    if (!foremen.includes(phone)) return phone.state[`${entity}s`];
    const found =
      entity === 'load' ? (await office.searchLoads({})).loads : (await office.searchShifts({})).shifts;
    return found.map((record) =>
      phone.state.pending.has(record.id) ? phone.replica.find(entity, record.id) : record,
    );
  }

  /** With no phone, the device that is still on release 0.1.0 makes the edit. */
  async function edit(
    phone: TestPhone | undefined,
    entity,
    pick: number,
    changesTo,
    { filter = (_) => true, isSuggested = false } = {},
  ) {
    const records = (await listed(phone, entity)).filter((record) => !record.deleted && filter(record));
    const shown = choose(
      records.toSorted((a, b) => (a.id < b.id ? -1 : 1)),
      pick,
    );
    if (!shown) return;
    if (phone) return save(phone, { entity, shown, changes: changesTo(shown), isSuggested });
    const { ticket, ...changes } = changesTo(shown);
    if (entity === 'site' || sameContent(entity, shown, { ...shown, ...changes })) return;
    oldApp.save(shown, changes);
    witness.saved(oldDevice, { entity, shown, changes });
  }

  async function sync(phone: TestPhone, { faults = [], meanwhile = [], during = 0 } = {}) {
    if (syncing.has(phone)) return;
    syncing.add(phone);
    let count = 0;
    let mistake;
    try {
      await phone.sync(async (config, forward) => {
        const index = count++;
        if (faults[index] === 'delayed') delayed.push(forward);
        const response = await (FAULTS[faults[index] ?? 'none'] ?? FAULTS.lostRequest)(config, forward);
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
    const { id, payload, isNew } = phone.state.pending.get(recordId);
    const fields = editedFields(phone.replica.slots.get(recordId).write);
    if (payload.deleted) witness.discardedDeletions.add(recordId);
    await phone.discard(recordId).catch(() => phone.restart());
    if (phone.state.pending.get(recordId)?.id === id) return;
    witness.discarded(phone, recordId, (change) => shareField(change.fields, fields), isNew);
  }

  const refusedOn = (phone: TestPhone) => [...phone.state.pending.values()].filter(({ refusal }) => refusal);
  const newestSite = (phone: TestPhone) => [...phone.state.sites.keys()].sort().at(-1) ?? registers.siteId;

  /** What any device can do, the one on release 0.1.0 too. */
  const EDITS = {
    editLoad: (phone, { pick, fields }) => edit(phone, 'load', pick, () => edits.ofLoad(fields)),
    editShift: (phone, { pick, fields }) =>
      edit(phone, 'shift', pick, (shift) => edits.ofShift(shift, fields)),
    editSite: (phone, { fields }) => edit(phone, 'site', 0, () => edits.ofSite(fields)),
    checkOut: (phone, { pick, end }) =>
      edit(phone, 'shift', pick, (shift) => edits.checkOut(shift, end), {
        filter: isOpenShift,
        isSuggested: end === 'suggested',
      }),
    deleteLoad: (phone, { pick }) => edit(phone, 'load', pick, () => ({ deleted: true })),
    deleteShift: (phone, { pick }) => edit(phone, 'shift', pick, () => ({ deleted: true })),
  };

  const OLD_APP_ACTIONS = {
    ...EDITS,
    sync: (_, { faults }) => oldApp.sync(faults.length % 2 === 1),
    async upgrade() {
      oldApp.storeOn(oldDevice.disk);
      phones.push(await TestPhone.open(server, driver1, oldDevice.disk));
    },
  };

  const ACTIONS = {
    ...EDITS,
    sync,
    checkIn: async (phone: TestPhone) => {
      if (phone.state.shifts.some(isOpenShift)) return;
      const at = { ...registers, siteId: newestSite(phone) };
      await save(phone, { entity: 'shift', draft: shiftDraft(at, phone.userId, phone.now()) });
    },
    addLoad: async (phone: TestPhone, { pick }) => {
      if (!phone.state.shifts.some(isOpenShift)) await ACTIONS.checkIn(phone);
      const shift = choose(phone.state.shifts.filter(isOpenShift), pick);
      const draft = shift && { ...loadDraft(registers, shift, phone.now()), ...edits.ofLoad(['note']) };
      if (draft) await save(phone, { entity: 'load', draft });
    },
    addSite: () => save(foremen[0], { entity: 'site', draft: { ...siteDraft(), ...edits.ofSite(['name']) } }),
    discard: async (phone: TestPhone, { pick }) => {
      const write = choose(refusedOn(phone), pick);
      if (write) await discard(phone, write.payload.id);
    },
    deliverDelayed: (_, { pick }) => delayed.splice(pick % delayed.length, 1)[0]?.(),
    crashSoon: (phone: TestPhone, { afterWrites }) => phone.storage.dieAfter(afterWrites),
    restart: (phone: TestPhone) => phone.restart(),
    fillDisk: (phone: TestPhone) => (phone.disk.isReadOnly = true),
    failWrites: (phone: TestPhone, { count }) => phone.disk.failNext(count),
    freeDisk() {
      for (const { disk } of phones) {
        disk.isReadOnly = false;
        disk.failNext(0);
      }
    },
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
    const actor = phones[step.seat];
    await (actor ? ACTIONS : OLD_APP_ACTIONS)[step.kind]?.(actor, step);
    for (const phone of phones) {
      if (phone.storage.isDead()) await phone.restart();
    }
    await first.disk.settled();
    for (const phone of phones) witness.looksAt(phone);
  }

  async function syncAll() {
    // A foreman's site, a driver's check-out and the shift that waited for it each take a round.
    for (let round = 0; round < 4; round++) {
      for (const phone of phones) {
        await sync(phone);
        witness.looksAt(phone);
      }
    }
    await first.disk.settled();
  }

  // Every history begins in mid-shift, with one of the driver's clocks fast.
  await run({ kind: 'addLoad', seat: 0, pick: 0 });
  for (const phone of phones) await sync(phone);
  await oldApp.sync(false);
  otherPhone.clockSkewMs = HOUR_MS;

  return {
    phones,
    office,
    owners: [driver1, driver2, ...foremen.map(({ session }) => session)].map(({ token }) =>
      server.connect(token),
    ),
    oldDisk: oldDevice.disk,
    witness,
    run,
    /** The network works again, and everything that was delayed in it arrives last of all. */
    async heal() {
      ACTIONS.freeDisk();
      if (!phones.some(({ disk }) => disk === oldDevice.disk)) await OLD_APP_ACTIONS.upgrade();
      for (const phone of phones) await phone.restart();
      await syncAll();
      if (delayed.length === 0) return;
      for (const deliver of delayed.splice(0)) await deliver();
      await syncAll();
    },
    async discardAllRefused() {
      for (let round = 0; round < 4 && phones.some((phone) => refusedOn(phone).length > 0); round++) {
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
