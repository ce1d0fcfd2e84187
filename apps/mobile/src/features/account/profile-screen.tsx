import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, ErrorBanner, Row, Screen, Section } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { QueueStatus } from '@/features/sync/queue-status';
import { ConsentToggle } from '@/features/tracking/consent-toggle';
import { useRecords } from '@/store/records';
import { signOut, useMember } from '@/store/session';
import { Invitations } from './invitations';
import { LanguageField } from './language-field';
import { LeaveButton } from './leave-button';
import { NameSheet } from './name-sheet';
import { StrandedLists } from './unsent-list';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const { user, company } = useMember();
  const [isNaming, setNaming] = useState(false);

  async function confirmSignOut(): Promise<void> {
    const count = useRecords.getState().pending.size;
    // Always asked: without signal there is no way back in.
    const message = count > 0 ? t('profile.signOutUnsent', { count }) : t('profile.signOutMessage');
    if (
      await confirm({
        title: t('profile.signOutTitle'),
        message,
        confirmLabel: t('profile.signOut'),
        destructive: true,
      })
    )
      await signOut();
  }

  return (
    <Screen kind="tab" title={t('tabs.profile')}>
      <Section label={t('profile.account')}>
        <Row
          icon="person-outline"
          title={user.displayName}
          detail={user.email}
          onPress={() => setNaming(true)}
        />
        <Row icon="business-outline" title={company.name} detail={user.role && t(`roles.${user.role}`)} />
      </Section>
      <Invitations />
      <StrandedLists />
      <QueueStatus onShowQueue={() => router.push('/queue')} />
      <ConsentToggle />
      <LanguageField />
      <ErrorBanner error={action.error} />
      <Button
        kind="danger"
        icon="log-out-outline"
        label={t('profile.signOut')}
        onPress={() => action.run(confirmSignOut)}
      />
      <LeaveButton label={t('membership.leave')} />
      {isNaming && <NameSheet onClose={() => setNaming(false)} />}
    </Screen>
  );
}
