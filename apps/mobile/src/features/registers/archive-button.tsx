import { MAX_PAGE_SIZE, personLabels, type RegisterEntity } from '@earthworks/shared';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, confirm, Text } from '@/components/ui';
import { backend } from '@/store/session';

// Registers work offline, so a poor link may hold up archiving only for a moment.
const PATIENCE_MS = 3000;

async function fetchPeopleAt(siteId: string): Promise<string[]> {
  const [{ shifts }, team] = await Promise.all([
    backend().searchShifts({ siteId, mark: 'open', limit: MAX_PAGE_SIZE }),
    backend().getTeam(),
  ]);
  const labels = personLabels(team);
  return shifts.flatMap(({ userId }) => labels.get(userId) ?? []);
}

interface Props {
  entity: RegisterEntity;
  id: string;
  isArchived: boolean;
  disabled: boolean;
  /** Saves the form with the other status, if `mayGoOn` agrees. */
  onPress: (mayGoOn: () => Promise<boolean>) => void;
}

/** Archives or restores an item. For a site it first says who is checked in there. */
export function ArchiveButton({ entity, id, isArchived, disabled, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const mayHavePeople = entity === 'site' && !isArchived;
  const people = useQuery({
    queryKey: ['people at', id],
    queryFn: () => fetchPeopleAt(id),
    enabled: mayHavePeople,
  });

  async function mayGoOn(): Promise<boolean> {
    if (!mayHavePeople) return true;
    const lastKnown = new Promise<typeof people>((resolve) => setTimeout(() => resolve(people), PATIENCE_MS));
    const { data: names = [] } = await Promise.race([people.refetch(), lastKnown]);
    if (names.length === 0) return true;
    return confirm({
      title: t('registers.archiveTitle'),
      message: t('registers.checkedIn', { names: names.join(', ') }),
      confirmLabel: t('registers.archiveAnyway'),
    });
  }

  return (
    <Column gap="sm">
      <Button
        kind="secondary"
        icon={isArchived ? 'arrow-undo-outline' : 'archive-outline'}
        label={isArchived ? t('registers.restore') : t('registers.archive')}
        disabled={disabled}
        onPress={() => onPress(mayGoOn)}
      />
      <Text variant="caption" tone="secondary">
        {t('registers.archiveHint')}
        {mayHavePeople && people.isError && ` ${t('registers.checkedInUnknown')}`}
      </Text>
    </Column>
  );
}
