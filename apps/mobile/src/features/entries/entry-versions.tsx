import type { EntryEntity, Payloads, Version } from '@earthworks/shared';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '@/backend/errors';
import { Row, Section, Text } from '@/components/ui';
import { errorText } from '@/features/actions/error-text';
import { useDifferences } from '@/features/wording/use-differences';
import { dotted, useFormat } from '@/i18n/format';
import type { Local } from '@/store/records';
import { backend, useMember } from '@/store/session';

interface Props {
  entity: EntryEntity;
  entry: Local<Payloads[EntryEntity]>;
}

/** Who changed an entry, when, and what it was before. Nothing for one that has never been changed. */
export function EntryVersions({ entity, entry }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const differencesOf = useDifferences();
  const { timeZone } = useMember().company;
  const isChanged = Boolean(entry.editedBy);
  const { data: versions, error } = useQuery({
    queryKey: ['versions', entity, entry.id, entry.updatedAt],
    queryFn: () => backend().getVersions(entity, entry.id),
    enabled: isChanged,
  });
  if (!isChanged) return null;

  function whatChanged({ record }: Version<EntryEntity>, earlier: Version<EntryEntity> | undefined): string {
    if (!earlier) return t('entry.entered');
    if (record.deleted) return t('entry.deleted');
    return differencesOf(entity, earlier.record, record)
      .map((difference) => t('entry.change', { ...difference }))
      .join('\n');
  }

  if (!versions) {
    const isOffline = error?.constructor === NetworkError;
    return (
      error && <Text tone="secondary">{isOffline ? t('entry.versionsOffline') : errorText(t, error)}</Text>
    );
  }
  return (
    <Section label={t('entry.versions')}>
      {versions.map((version, index) => (
        <Row
          key={version.at}
          testID="version-row"
          title={whatChanged(version, versions[index + 1])}
          detail={dotted(version.by.displayName, format.dayAndTime(version.at, timeZone))}
        />
      ))}
    </Section>
  );
}
