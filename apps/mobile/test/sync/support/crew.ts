import { loadDraft, shiftDraft } from './drafts';
import { foundCompany, standInServer } from './servers';
import { TestPhone } from './test-phone';

/** A driver's phone and a foreman's, both synced once with a stand-in server. */
export async function crew() {
  const server = standInServer();
  const { admin, office, registers, hire } = await foundCompany(server);
  const phone = await TestPhone.open(server, await hire('worker'));
  const foreman = await TestPhone.open(server, await hire('foreman'));
  await phone.sync();
  await foreman.sync();
  phone.requests = [];

  const log = server.standIn.logOf(admin.user);
  const checkIn = (on = phone, fields = {}) =>
    on.save('shift', { ...shiftDraft(registers, on.userId, on.now()), ...fields });
  const addLoad = (shift, fields = {}, on = phone) =>
    on.save('load', { ...loadDraft(registers, shift, on.now()), ...fields });

  /** The foreman changes the server's version, a second later. */
  async function officeEdits(entity: 'shift' | 'load', id: string, fields: object) {
    server.advance(1000);
    const base = log.records[entity].get(id);
    await foreman.save(entity, { id, ...fields }, base);
    await foreman.sync();
  }

  async function syncedLoad() {
    const shift = await checkIn();
    const load = await addLoad(shift);
    await phone.sync();
    return { shift, load };
  }

  return { server, office, registers, hire, phone, foreman, log, checkIn, addLoad, officeEdits, syncedLoad };
}
