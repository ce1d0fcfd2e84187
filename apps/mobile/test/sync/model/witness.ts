import assert from 'node:assert/strict';
import { payloadSchemas, type Entity } from '@earthworks/shared';
import type { TestPhone } from '../support/test-phone';

/** What a version says, whatever its stamp. */
export function contentOf(entity: Entity, record): string {
  if (record.deleted) return `${record.id} deleted`;
  const fields = Object.keys(payloadSchemas[entity].shape).filter((field) => field !== 'updatedAt');
  return JSON.stringify(fields.map((field) => record[field]));
}

export interface Save {
  phone: TestPhone;
  entity: Entity;
  record;
  /** The contents that the user had seen, and meant to replace. */
  replaced: Set<string>;
}

/** Remembers, apart from the code under test, what users saw as saved and what the server said it stored. */
export class Witness {
  /** Each device's last save of each record, unless it was discarded. */
  lastSaves: Save[] = [];
  everSavedIds = new Set<string>();
  everStored = new Set<string>();
  discardedDeletions = new Set<string>();
  wasRestored = false;
  private lineage = new Map<string, Set<string>>();
  private stamps = new Map<TestPhone, Map<string, string>>();

  saved(phone: TestPhone, entity: Entity, record, seen) {
    assert.equal(contentOf(entity, phone.replica.find(entity, record.id)), contentOf(entity, record));
    const before = seen && contentOf(entity, seen);
    const replaced = new Set<string>(seen ? [before, ...(this.lineage.get(before) ?? [])] : []);
    this.lineage.set(contentOf(entity, record), replaced);
    this.everSavedIds.add(record.id);
    this.discarded(phone, record.id);
    this.lastSaves.push({ phone, entity, record, replaced });
  }

  discarded({ disk }: TestPhone, recordId: string) {
    this.lastSaves = this.lastSaves.filter((save) => save.phone.disk !== disk || save.record.id !== recordId);
  }

  heard(config, response) {
    if (config.url !== '/sync' || response.status !== 200) return response;
    const { writes } = JSON.parse(config.data);
    for (const [index, { record }] of JSON.parse(response.data).results.entries()) {
      if (record) this.everStored.add(contentOf(writes[index].entity, record));
    }
    return response;
  }

  looksAt(phone: TestPhone) {
    const { shifts, loads } = phone.state;
    assert.ok(
      [...shifts, ...loads].every(({ userId }) => userId === phone.userId),
      'shows another person’s entry',
    );
    const before = this.stamps.get(phone);
    const stamps = new Map([...phone.replica.slots].map(([id, entry]) => [id, entry.confirmed?.updatedAt]));
    this.stamps.set(phone, stamps);
    if (this.wasRestored) return;
    for (const [id, stamp] of stamps) assert.ok(!(stamp < before?.get(id)), 'a record was rolled back');
  }
}
