import { randomUUID } from 'node:crypto';
import { applyWrites, checkWrite, emptyRecordMaps, lookupsFor, MINUTE_MS, toInstant } from '../../src';

export const NOW = Date.parse('2026-03-16T14:00:00Z');
export const DAY = 24 * 60;
export const minutesAgo = (minutes) => toInstant(NOW - minutes * MINUTE_MS);

const person = (displayName, role) => ({ id: randomUUID(), displayName, role });
export const driver = person('Driver 1', 'worker');
export const otherDriver = person('Driver 2', 'worker');
export const foreman = person('Foreman 1', 'foreman');
export const admin = person('Admin 1', 'admin');

const record = (fields) => ({ id: randomUUID(), updatedAt: minutesAgo(60), ...fields });
export const site = record({ name: 'North Road Culvert' });
export const vehicle = record({ registration: 'ABC-123', type: 'truck' });
export const material = record({ name: 'Crushed rock 0–32', defaultUnit: 't' });

export const openShift = (fields = {}) =>
  record({ userId: driver.id, siteId: site.id, startAt: minutesAgo(480), state: 'open', ...fields });

export const closed = (shift, fields = {}) => ({
  ...shift,
  state: 'closed',
  endAt: toInstant(Date.parse(shift.startAt) + 420 * MINUTE_MS),
  ...fields,
});

export const loadOn = (shift, fields = {}) =>
  record({
    shiftId: shift.id,
    userId: shift.userId,
    siteId: site.id,
    vehicleId: vehicle.id,
    materialId: material.id,
    quantity: 18.5,
    unit: 't',
    direction: 'in',
    at: shift.startAt,
    ...fields,
  });

export const edited = (payload, fields) => ({ ...payload, updatedAt: minutesAgo(10), ...fields });

export const writeOf = (entity, payload, fields = {}) => ({ id: randomUUID(), entity, payload, ...fields });

/** The outcome of a write, or the status and code of its refusal. */
export const verdict = (result) =>
  result.outcome === 'refused' ? `${result.status} ${result.error.code}` : result.outcome;

/** A company with its registers. Like a database, it shows each call only what `lookupsFor` asks for. */
export function newCompany(settings = {}) {
  const company = {
    id: randomUUID(),
    editWindowDays: 7,
    trackingPolicy: 'off',
    earlierPolicies: [],
    ...settings,
  };
  const memberIds = [driver, otherDriver, foreman, admin].map(({ id }) => id);
  const records = emptyRecordMaps();
  const log = [];

  function ledgerFor(writer, checked) {
    const { recordIds, userIds, shiftOwnerIds, writeIds } = lookupsFor(
      checked.flatMap(({ write }) => write ?? []),
    );
    const needed = (entity) =>
      [...records[entity]].filter(
        ([id, { state, userId }]) =>
          recordIds[entity].has(id) || (state !== undefined && shiftOwnerIds.has(userId)),
      );
    return {
      records: Object.fromEntries(Object.keys(records).map((entity) => [entity, new Map(needed(entity))])),
      memberIds: new Set(memberIds.filter((id) => userIds.has(id))),
      log: new Map(
        log
          .filter((entry) => entry.writer === writer && writeIds.has(entry.writeId))
          .map((entry) => [entry.writeId, entry]),
      ),
    };
  }

  function send(writer, writes) {
    const checked = writes.map(checkWrite);
    const { results, changed, logRows } = applyWrites(checked, ledgerFor(writer, checked), {
      writer,
      company,
      now: NOW,
    });
    for (const [entity, byId] of Object.entries(changed))
      byId.forEach((next, id) => records[entity].set(id, next));
    log.push(...logRows.map((entry) => ({ ...entry, writer })));
    return results;
  }

  const write = (writer, entity, payload) => send(writer, [writeOf(entity, payload)])[0];

  function given(entity, payload) {
    const result = write(admin, entity, payload);
    if (result.outcome !== 'applied') throw new Error(`The ${entity} was not stored: ${verdict(result)}`);
    return payload;
  }

  Object.entries({ site, vehicle, material }).forEach(([entity, payload]) => given(entity, payload));
  return { company, records, log, send, write, given };
}
