import { expect, it } from 'vitest';
import { AppTooOld, NetworkError, ServerFault } from '@/backend/errors';
import { crew } from './support/crew';
import { FAULTS } from './support/faults';
import { once, TestPhone } from './support/test-phone';

const withNewUnit = async (_, forward) => {
  const response = await forward();
  return { ...response, data: response.data.replace('"unit":"t"', '"unit":"yd3"') };
};

it('sends its whole queue to a server whose answers it cannot all read, and says that it is too old', async () => {
  const { phone, checkIn, addLoad, log } = await crew();
  const shift = await checkIn();
  for (let count = 0; count < 300; count++) await addLoad(shift);
  await expect(phone.sync(withNewUnit)).rejects.toThrow(AppTooOld);
  expect([log.records.load.size, phone.state.pending.size]).toEqual([300, 2]);
});

it('sends its queue before it meets a feed that it cannot read', async () => {
  const { phone, checkIn, addLoad, log } = await crew();
  await addLoad(await checkIn());
  await expect(phone.sync(once('/changes', withNewUnit))).rejects.toThrow(AppTooOld);
  expect([log.records.load.size, phone.state.pending.size]).toEqual([1, 0]);
});

it.each([
  ['logInPage', NetworkError],
  ['cutOff', NetworkError],
  ['lostRequest', NetworkError],
  ['serverFault', ServerFault],
])('does not take %s for a later release', async (fault, kind) => {
  const { phone } = await crew();
  const error = await phone.sync(FAULTS[fault]).catch((cause) => cause);
  expect(error.constructor).toBe(kind);
});

it('fetches the open stretch and the registers before any history', async () => {
  const { server, phone, syncedLoad } = await crew();
  const { shift, load } = await syncedLoad();
  const fresh = await TestPhone.open(server, phone.session);
  await expect(fresh.sync(once('/changes', FAULTS.lostRequest))).rejects.toThrow(NetworkError);
  expect(fresh.state).toMatchObject({ shifts: [{ id: shift.id }], loads: [{ id: load.id }] });
  expect(fresh.state.sites.size).toBe(1);
});
