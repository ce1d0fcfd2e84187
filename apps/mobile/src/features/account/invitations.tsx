import type { ReceivedInvitation } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ErrorBanner, Fill, Inline, Section, SectionLabel, Text } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { acceptInvitation, declineInvitation, useSession } from '@/store/session';
import { useConfirmLeaving } from './use-confirm-leaving';

function InvitationCard({ id, companyName, role }: ReceivedInvitation): ReactElement {
  const { t } = useTranslation();
  const { run, isRunning, error } = useAction();
  const confirmLeaving = useConfirmLeaving();

  async function accept(): Promise<void> {
    const title = t('membership.joinTitle', { company: companyName });
    if (await confirmLeaving(title, t('membership.join'))) await acceptInvitation(id);
  }

  return (
    <Section padded>
      <Column role="group" aria-label={companyName}>
        <Column gap="xs">
          <Text variant="strong">{companyName}</Text>
          <Text variant="caption" tone="secondary">
            {t(`roles.${role}`)}
          </Text>
        </Column>
        <ErrorBanner error={error} />
        <Inline wrap>
          <Fill min={120}>
            <Button
              kind="secondary"
              size="small"
              label={t('membership.decline')}
              onPress={() => run(() => declineInvitation(id))}
            />
          </Fill>
          <Fill min={120}>
            <Button size="small" label={t('membership.join')} busy={isRunning} onPress={() => run(accept)} />
          </Fill>
        </Inline>
      </Column>
    </Section>
  );
}

export function Invitations(): ReactElement | null {
  const { t } = useTranslation();
  const invitations = useSession((session) => session.invitations);
  if (invitations.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionLabel>{t('membership.invitations')}</SectionLabel>
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} {...invitation} />
      ))}
    </Column>
  );
}
