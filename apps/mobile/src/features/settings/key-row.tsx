import type { IntegrationKey } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Column, confirm, ErrorBanner, Fill, Inline, Text } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { useFormat } from '@/i18n/format';
import { backend, useMember } from '@/store/session';

interface Props {
  entry: IntegrationKey;
  onRevoked: () => Promise<unknown>;
}

export function KeyRow({ entry: { id, label, createdAt, revokedAt }, onRevoked }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useMember().company;
  const { run, isRunning, error } = useAction();

  async function revoke(): Promise<void> {
    const agreed = await confirm({
      title: t('integration.revokeTitle', { label }),
      message: t('integration.revokeMessage'),
      confirmLabel: t('integration.revoke'),
      destructive: true,
    });
    if (!agreed) return;
    await backend().revokeKey(id);
    await onRevoked();
  }

  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Inline wrap>
        <Fill min={160}>
          <Text variant="strong">{label}</Text>
          <Text variant="caption" tone="secondary">
            {t('integration.created', { time: format.dayAndTime(createdAt, timeZone) })}
          </Text>
        </Fill>
        {revokedAt ? (
          <Badge
            icon="ban"
            text={t('integration.revoked', { time: format.dayAndTime(revokedAt, timeZone) })}
          />
        ) : (
          <Button
            kind="danger"
            size="small"
            label={t('integration.revoke')}
            busy={isRunning}
            onPress={() => run(revoke)}
          />
        )}
      </Inline>
      <ErrorBanner error={error} />
    </Column>
  );
}
