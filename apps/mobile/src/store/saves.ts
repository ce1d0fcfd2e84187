import type { Entity, Payloads, Save } from '@earthworks/shared';
import type { Replica } from './replica';

export async function storeSaves(replica: Replica, saves: readonly Save[]): Promise<Payloads[Entity][]> {
  const stored: Payloads[Entity][] = [];
  for (const save of saves) {
    if ('draft' in save) stored.push(await replica.save(save.entity, save.draft));
    else {
      const held = replica.find(save.entity, save.shown.id);
      const changed = Object.entries(save.changes).filter(
        ([field, value]) => value !== save.shown[field as 'id'],
      );
      const draft = { ...(held ?? save.shown), ...Object.fromEntries(changed) };
      stored.push(await replica.save(save.entity, draft, held ? undefined : save.shown));
    }
  }
  return stored;
}
