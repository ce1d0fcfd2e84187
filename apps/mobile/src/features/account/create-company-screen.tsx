import { newCompanySchema, type NewCompany } from '@earthworks/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, Screen, Section, Text } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { createCompany, refreshAccount, signOut, useSession } from '@/store/session';
import { CompanyFields } from './company-fields';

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
      <FormProvider {...form}>
        <CompanyFields />
      </FormProvider>
      <Section padded label={t('company.joinTitle')}>
        <Text tone="secondary">{t('company.joinMessage', { email })}</Text>
        <Button
          kind="secondary"
          size="small"
          label={t('company.checkInvitation')}
          onPress={() => action.run(refreshAccount)}
        />
        <Button kind="plain" size="small" label={t('profile.signOut')} onPress={() => action.run(signOut)} />
      </Section>
    </Screen>
  );
}
