import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Screen } from '@/components/ui';
import { useRecords } from '@/store/records';
import { fetchEntry, heldEntry, type Entries, type EntryKind } from './entries';
import { QueryStatus } from '@/features/queries/query-status';

interface Props<E extends EntryKind> {
  entity: E;
  id: string;
  children: (entry: Entries[E]) => ReactElement;
}

/** Finds a shift or load on the device, or else on the server. */
export function EntryPage<E extends EntryKind>({ entity, id, children }: Props<E>): ReactElement {
  const { t } = useTranslation();
  const held = useRecords(() => heldEntry(entity, id));
  const query = useQuery({
    queryKey: ['entry', entity, id],
    queryFn: () => fetchEntry(entity, id),
    enabled: !held,
  });
  const entry = held ?? query.data;
  if (entry && !entry.deleted) return children(entry);
  const kind: EntryKind = entity;
  return (
    <Screen title={t(`entities.${kind}`)}>
      {entry ? <Banner text={t('entry.deleted')} /> : <QueryStatus query={query} />}
    </Screen>
  );
}
