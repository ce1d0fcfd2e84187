import { nextStamp, sameContent, toPayload } from '@earthworks/shared';
import type { SignIn } from '@earthworks/shared';
import { nextId } from '../support/drafts';
import type { MemoryDisk } from '../support/memory-disk';
import type { TestServer } from '../support/servers';

/** The record as release 0.1.0 knows it. */
function known(entity, record) {
  const { ticket, ...payload } = toPayload(entity, record);
  return payload;
}

/** A device that still runs release 0.1.0: it queues whole records, and knows no tickets. */
export class OldApp {
  slots = new Map();

  constructor(
    private readonly server: TestServer,
    private readonly session: SignIn,
    private readonly onNotice: (recordId: string, isRefused: boolean) => void,
  ) {}

  shown(entity) {
    return [...this.slots.values()]
      .filter((slot) => slot.entity === entity)
      .map(({ write, confirmed }) => write?.payload ?? known(entity, confirmed))
      .filter(({ deleted }) => !deleted);
  }

  save(shown, changes) {
    const slot = this.slots.get(shown.id);
    const payload = { ...shown, ...changes, updatedAt: nextStamp(this.server.now(), shown.updatedAt) };
    const replaces = slot.write ? [...slot.write.replaces, slot.write.id] : [];
    slot.write = { id: nextId(), payload, replaces, attempts: 0, refusal: null };
  }

  async sync(isReplyLost: boolean) {
    const backend = this.server.connect(this.session.token);
    const keep = (entity, record) => {
      const confirmed = { ...known(entity, record), ...(record.editedBy && { editedBy: record.editedBy }) };
      this.slots.set(record.id, { ...this.slots.get(record.id), entity, confirmed });
    };
    for (const slot of [...this.slots.values()].filter(({ write }) => write)) {
      const { id, payload, replaces } = slot.write;
      const [{ record }] = await backend.sync([{ id, entity: slot.entity, payload, replaces }]);
      if (isReplyLost) return;
      slot.write = undefined;
      if (!record || !sameContent(slot.entity, payload, known(slot.entity, record)))
        this.onNotice(payload.id, !record);
      if (record) keep(slot.entity, record);
    }
    for (const { entity, record } of (await backend.getChanges({ limit: 1000 })).changes)
      keep(entity, record);
  }

  /** Leaves on `disk` what that release would have. */
  storeOn(disk: MemoryDisk) {
    const { user, company } = this.session;
    const put = (key, value) => disk.texts.set(key, JSON.stringify({ v: 1, ...value }));
    put('ew|session', { serverUrl: this.server.url, user, company, consentUnsent: false });
    for (const [id, slot] of this.slots) put(`ew|u|${this.server.url}|${user.id}|r|${id}`, slot);
  }
}
