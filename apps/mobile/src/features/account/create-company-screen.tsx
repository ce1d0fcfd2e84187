import { newCompanySchema, type NewCompany } from '@earthworks/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { getCalendars } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, ErrorBanner, Screen, Section, Text } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { createCompany, refreshAccount, signOut, useSession } from '@/store/session';
import { CompanyFields } from './company-fields';
import { Invitations } from './invitations';

function JoinInstead(): ReactElement {
  const { t } = useTranslation();
  const { run, isRunning, error } = useAction();
  const email = useSession((session) => session.user?.email);
  const isInvited = useSession((session) => session.invitations.length > 0);
  const [isChecked, setChecked] = useState(false);

  async function check(): Promise<void> {
    setChecked(false);
    await refreshAccount();
    setChecked(true);
  }

  return (
    <Section padded label={t('company.joinTitle')}>
      <Text tone="secondary">{t('company.joinMessage', { email })}</Text>
      <Column aria-live="polite">
        {isChecked && (
          <Banner text={t(isInvited ? 'company.chooseInvitation' : 'company.notInvited', { email })} />
        )}
        <ErrorBanner error={error} />
        <Button
          kind="secondary"
          size="small"
          label={t('company.checkInvitation')}
          busy={isRunning}
          onPress={() => run(check)}
        />
      </Column>
      <Button kind="plain" size="small" label={t('profile.signOut')} onPress={() => void signOut()} />
    </Section>
  );
}

export function CreateCompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const email = useSession((session) => session.user?.email);
  const defaultValues: NewCompany = {
    name: '',
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
    defaultUnit: 't',
  };
  const form = useForm({ resolver: zodResolver(newCompanySchema), defaultValues });

  return (
    <Screen
      kind="gate"
      title={t('company.createTitle')}
      subtitle={email}
      footer={
        <>
          <ErrorBanner error={action.error} />
          <Button
            label={t('company.create')}
            busy={action.isRunning}
            onPress={() => action.run(form.handleSubmit(createCompany))}
          />
        </>
      }
    >
      <Invitations />
      <FormProvider {...form}>
        <CompanyFields />
      </FormProvider>
      <JoinInstead />
    </Screen>
  );
}
