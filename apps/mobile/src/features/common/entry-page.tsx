import type { Load, Shift } from '@earthworks/shared';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Screen } from '@/components/ui';
import { findRecord, useRecords, type Local } from '@/store/records';
import { backend } from '@/store/session';
import { QueryStatus } from './query-status';

interface Entries {
  shift: Local<Shift>;
  load: Local<Load>;
}

const FETCHERS: { [E in keyof Entries]: (id: string) => Promise<Entries[E]> } = {
  shift: (id) => backend().getShift(id),
  load: (id) => backend().getLoad(id),
};

interface Props<E extends keyof Entries> {
  entity: E;
  id: string;
  children: (entry: Entries[E]) => ReactElement;
}

/** Finds a shift or load on the device, or else on the server, and keeps it current. */
export function EntryPage<E extends keyof Entries>({ entity, id, children }: Props<E>): ReactElement {
  const { t } = useTranslation();
  const held = useRecords(() => findRecord(entity, id) as Entries[E] | undefined);
  const query = useQuery({
    queryKey: ['entry', entity, id],
    queryFn: () => FETCHERS[entity](id),
    enabled: !held,
  });
  const entry = held ?? query.data;
  if (entry && !entry.deleted) return children(entry);
  const name: keyof Entries = entity;
  return (
    <Screen title={t(`entities.${name}`)}>
      {entry ? <Banner text={t('entry.deleted')} /> : <QueryStatus query={query} />}
    </Screen>
  );
}
