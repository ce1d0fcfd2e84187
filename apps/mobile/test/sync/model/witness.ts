import assert from 'node:assert/strict';
import {
  agreeOn,
  differingGroups,
  PAYLOAD_FIELDS,
  shareField,
  valuesOf,
  type Entity,
} from '@earthworks/shared';
import type { TestPhone } from '../support/test-phone';

/** What a version says, whatever its stamp. */
export function contentOf(entity: Entity, record): string {
  if (record.deleted) return `${record.id} deleted`;
  return JSON.stringify(PAYLOAD_FIELDS[entity].map((field) => (field === 'updatedAt' ? 0 : record[field])));
}

interface Author {
  userId: string;
  /** Stands for the device. */
  disk: object;
  isFromOldApp?: boolean;
}

/** A record that a user added. */
export interface Addition extends Author {
  entity: Entity;
  id: string;
}

/** One group of fields that a user changed. No two changes give a field the same value. */
export interface FieldChange extends Addition {
  fields: string[];
  values: object;
  /** The record that was on their screen. */
  shown: object;
  isTold: boolean;
  isDiscarded: boolean;
}

/** Remembers, apart from the code under test, what users saw as saved and what they were told. */
export class Witness {
  additions: Addition[] = [];
  changes: FieldChange[] = [];
  everSavedIds = new Set<string>();
  /** Values from saves that were reported as failed. */
  failedValues = new Set<string>();
  discardedDeletions = new Set<string>();
  wasRestored = false;
  private stamps = new Map<TestPhone, Map<string, string>>();

  saved({ userId, disk, isFromOldApp }: Author, { entity, draft, shown, changes }) {
    const about = { userId, disk, isFromOldApp, entity, id: (draft ?? shown).id };
    this.everSavedIds.add(about.id);
    if (draft) return void this.additions.push(about);
    const wanted = { ...shown, ...changes };
    for (const fields of differingGroups(entity, shown, wanted)) {
      const values = valuesOf(wanted, fields);
      this.changes.push({ ...about, fields, values, shown, isTold: false, isDiscarded: false });
    }
  }

  /** `isDropped` picks the changes that were still waiting. */
  discarded({ disk }: Author, id: string, isDropped: (change: FieldChange) => boolean, wasNew: boolean) {
    const isHere = (save: Addition) => save.disk === disk && save.id === id;
    if (wasNew) this.additions = this.additions.filter((addition) => !isHere(addition));
    for (const change of this.changes.filter(isHere)) change.isDiscarded ||= wasNew || isDropped(change);
  }

  /** A notice counts for a field only if it shows a value that this user gave it. */
  private reads({ userId, state }: TestPhone) {
    for (const { id, fields, mine } of state.notices) {
      const own = this.changes.filter((change) => change.userId === userId && change.id === id);
      const shown = own.filter(
        (change) => shareField(change.fields, fields) && agreeOn(change.fields, change.values, mine),
      );
      for (const change of own)
        change.isTold ||= shown.some((each) => shareField(each.fields, change.fields));
    }
  }

  looksAt(phone: TestPhone) {
    const { shifts, loads } = phone.state;
    assert.ok(
      [...shifts, ...loads].every(({ userId }) => userId === phone.userId),
      'shows another person’s entry',
    );
    this.reads(phone);
    const before = this.stamps.get(phone);
    const stamps = new Map([...phone.replica.slots].map(([id, slot]) => [id, slot.confirmed?.updatedAt]));
    this.stamps.set(phone, stamps);
    if (this.wasRestored) return;
    for (const [id, stamp] of stamps) assert.ok(!(stamp < before?.get(id)), 'a record was rolled back');
  }
}
