import { isEntry, type Entity, type EntryEntity, type Payloads } from '@earthworks/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Fill, Icon, Inline, Text, Touchable } from '@/components/ui';
import { useTeam } from '@/features/team/use-team';
import { useMember } from '@/store/session';
import { useRecordText } from './use-record-text';

export function openRecord(entity: Entity, id: string): void {
  router.push(isEntry(entity) ? `/${entity}/${id}` : `/office/register/${entity}?id=${id}`);
}

function Owner({ entity, userId }: { entity: EntryEntity; userId: string }): ReactElement | null {
  const { t } = useTranslation();
  const name = useTeam().data?.find(({ id }) => id === userId)?.displayName;
  return name ? (
    <Text variant="caption" tone="secondary">
      {t(`entry.ownedBy.${entity}`, { name })}
    </Text>
  ) : null;
}

interface Props {
  entity: Entity;
  record: Payloads[Entity];
  /** A tap opens the record's page. */
  opens?: boolean;
}

export function RecordSummary({ entity, record, opens }: Props): ReactElement {
  const { user } = useMember();
  const { title, detail } = useRecordText()(entity, record);
  const { userId } = record as Payloads[EntryEntity];
  const summary = (
    <Column gap="xs">
      <Text variant="strong">{title}</Text>
      <Text variant="caption" tone="secondary">
        {detail}
      </Text>
      {isEntry(entity) && userId !== user.id && <Owner entity={entity} userId={userId} />}
    </Column>
  );
  if (!opens) return summary;
  return (
    <Touchable onPress={() => openRecord(entity, record.id)}>
      <Inline>
        <Fill>{summary}</Fill>
        <Icon name="chevron-forward" size={16} />
      </Inline>
    </Touchable>
  );
}
