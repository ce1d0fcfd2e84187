import { newKeySchema, TEXT_LIMITS, type IssuedKey } from '@earthworks/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  EmptyState,
  ErrorBanner,
  Screen,
  Section,
  SectionLabel,
  Text,
} from '@/components/ui';
import { FormTextField } from '@/components/ui/form-text-field';
import { QueryStatus } from '@/features/queries/query-status';
import { useAction } from '@/features/actions/use-action';
import { backend } from '@/store/session';
import { IssuedKeyCard } from './issued-key';
import { KeyRow } from './key-row';

function NewKeyForm({ onIssued }: { onIssued: (issued: IssuedKey) => void }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newKeySchema),
    defaultValues: { label: '' },
  });
  const { run, isRunning, error } = useAction();
  const create = (): void =>
    run(handleSubmit(async ({ label }) => onIssued(await backend().createKey(label))));
  return (
    <Column>
      <FormTextField
        control={control}
        name="label"
        label={t('integration.label')}
        hint={t('integration.labelHint')}
        rule={t('rules.text', { max: TEXT_LIMITS.keyLabel })}
        onSubmitEditing={create}
      />
      <ErrorBanner error={error} />
      <Button icon="key-outline" label={t('integration.create')} busy={isRunning} onPress={create} />
    </Column>
  );
}

export function KeysScreen(): ReactElement {
  const { t } = useTranslation();
  const keys = useQuery({ queryKey: ['keys'], queryFn: () => backend().getKeys() });
  const [issued, setIssued] = useState<IssuedKey | null>(null);
  const isIssuedRevoked = keys.data?.some(({ id, revokedAt }) => id === issued?.id && revokedAt !== null);

  function show(key: IssuedKey): void {
    setIssued(key);
    void keys.refetch();
  }

  return (
    <Screen title={t('integration.title')}>
      <Text tone="secondary">{t('integration.about')}</Text>
      {issued && !isIssuedRevoked ? (
        <IssuedKeyCard secret={issued.key} onDone={() => setIssued(null)} />
      ) : (
        <NewKeyForm onIssued={show} />
      )}
      <QueryStatus query={keys} />
      {keys.isSuccess && (
        <Column gap="sm">
          <SectionLabel>{t('integration.keys')}</SectionLabel>
          {keys.data.length === 0 && <EmptyState icon="key-outline" title={t('integration.empty')} />}
          {keys.data.map((entry) => (
            <Section key={entry.id} padded>
              <KeyRow entry={entry} onRevoked={keys.refetch} />
            </Section>
          ))}
        </Column>
      )}
    </Screen>
  );
}
