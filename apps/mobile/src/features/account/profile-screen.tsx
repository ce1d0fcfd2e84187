import { LANGUAGES } from '@earthworks/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, ErrorBanner, Field, Row, Screen, Section, Segmented } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { QueueStatus } from '@/features/sync/queue-status';
import { chooseLanguage, useChosenLanguage } from '@/i18n';
import { texts } from '@/i18n/texts';
import { useRecords } from '@/store/records';
import { signOut, useMember } from '@/store/session';
import { NameSheet } from './name-sheet';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const { user, company } = useMember();
  const language = useChosenLanguage((state) => state.language);
  const [isNaming, setNaming] = useState(false);
  const languages = [
    { value: null, label: t('profile.deviceLanguage') },
    ...LANGUAGES.map((value) => ({ value, label: texts[value].profile.languageName })),
  ];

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
      <QueueStatus onShowQueue={() => router.push('/queue')} />
      <Field label={t('profile.language')}>
        <Segmented
          label={t('profile.language')}
          options={languages}
          value={language}
          onChange={(chosen) => action.run(() => chooseLanguage(chosen))}
        />
      </Field>
      <ErrorBanner error={action.error} />
      <Button
        kind="danger"
        icon="log-out-outline"
        label={t('profile.signOut')}
        onPress={() => action.run(confirmSignOut)}
      />
      {isNaming && <NameSheet onClose={() => setNaming(false)} />}
    </Screen>
  );
}
