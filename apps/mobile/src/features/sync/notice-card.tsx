import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ErrorBanner, Section, SectionLabel, Text } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { dismissNotice, type Notice } from '@/store/records';
import { useRecordText, type RecordText } from './use-record-text';

function Version({ label, title, detail }: RecordText & { label: string }): ReactElement {
  return (
    <Column gap="xs">
      <SectionLabel>{label}</SectionLabel>
      <Text variant="strong">{title}</Text>
      <Text variant="caption" tone="secondary">
        {detail}
      </Text>
    </Column>
  );
}

/** Tells the user that another version took the place of theirs, and shows both. */
export function NoticeCard({ notice: { id, entity, mine, theirs } }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const textOf = useRecordText();
  return (
    <Section padded>
      <Text variant="strong" tone="warning">
        {theirs.editedBy ? t('sync.replacedBy', { name: theirs.editedBy.displayName }) : t('sync.replaced')}
      </Text>
      <Version label={t('sync.yours')} {...textOf(entity, mine)} />
      <Version label={t('sync.kept')} {...textOf(entity, theirs)} />
      <ErrorBanner error={action.error} />
      <Button
        kind="secondary"
        size="small"
        label={t('common.ok')}
        onPress={() => action.run(() => dismissNotice(id))}
      />
    </Section>
  );
}
