import type { EntryEntity, Payloads } from '@earthworks/shared';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/backend/errors';
import { Banner, Screen } from '@/components/ui';
import { QueryStatus } from '@/features/queries/query-status';
import { findRecord, useRecords, type Local } from '@/store/records';
import { backend, useMember } from '@/store/session';
import { EntryVersions } from './entry-versions';

type Entry<E extends EntryEntity> = Local<Payloads[E]>;

const FETCHERS: { [E in EntryEntity]: (id: string) => Promise<Entry<E>> } = {
  shift: (id) => backend().getShift(id),
  load: (id) => backend().getLoad(id),
};

interface Props<E extends EntryEntity> {
  entity: E;
  id: string;
  children: (entry: Entry<E>) => ReactElement;
}

/** Finds the present version of a shift or load: the user's own on the device, and anyone else's on the server too. */
export function EntryPage<E extends EntryEntity>({ entity, id, children }: Props<E>): ReactElement {
  const { t } = useTranslation();
  const { user } = useMember();
  const held = useRecords((): Entry<E> | undefined => findRecord(entity, id));
  const isPending = useRecords(({ pending }) => pending.has(id));
  const query = useQuery({
    queryKey: ['entry', entity, id],
    queryFn: () => FETCHERS[entity](id),
    enabled: held?.userId !== user.id,
  });
  const fetched = query.data;
  const isHeldPresent = held && (isPending || !fetched || held.updatedAt >= fetched.updatedAt);
  const entry = isHeldPresent ? held : fetched;
  const isGone = !isPending && query.error instanceof ApiError && query.error.status === 404;
  if (entry && !entry.deleted && !isGone) return children(entry);

  const kind: EntryEntity = entity;
  return (
    <Screen title={t(`entities.${kind}`)}>
      {entry ? <Banner text={t('entry.deleted')} /> : <QueryStatus query={query} />}
      {entry && <EntryVersions entity={kind} entry={entry} />}
    </Screen>
  );
}
