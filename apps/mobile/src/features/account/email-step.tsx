import { codeRequestSchema } from '@earthworks/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { z } from 'zod';
import { needsHttps, parseServerUrl } from '@/backend/server-url';
import { Banner, Button, ErrorBanner, Screen } from '@/components/ui';
import { FormTextField } from '@/components/ui/form-text-field';
import { useAction } from '@/features/actions/use-action';
import { rememberCodeRequest, requestCode, setServerUrl, useSession } from '@/store/session';
import { LanguageField } from './language-field';
import { UnsentList } from './unsent-list';
import { Welcome } from './welcome';

const isBlocked = (typed: string): boolean =>
  needsHttps(parseServerUrl(typed), { os: Platform.OS, isDebug: __DEV__ });

const formSchema = codeRequestSchema.extend({
  server: z.string().refine((typed) => parseServerUrl(typed) && !isBlocked(typed)),
});

export function EmailStep({ lastEmail }: { lastEmail: string }): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const serverUrl = useSession((session) => session.serverUrl);
  const endedBecause = useSession((session) => session.endedBecause);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: lastEmail, server: serverUrl },
  });
  const typedServer = useWatch({ control, name: 'server' });

  const goOn = (toCodeStep: (email: string) => Promise<void>): void =>
    action.run(
      handleSubmit(async ({ email, server }) => {
        await setServerUrl(server);
        await toCodeStep(email);
      }),
    );
  const submit = (): void => goOn(requestCode);

  return (
    <Screen
      kind="gate"
      title={t('signIn.title')}
      footer={
        <>
          <ErrorBanner error={action.error} />
          <Button label={t('signIn.sendCode')} busy={action.isRunning} onPress={submit} />
        </>
      }
    >
      <Welcome />
      {endedBecause && (
        <Banner
          tone="warning"
          text={t(endedBecause === 'expired' ? 'signIn.expired' : 'refusals.user_deactivated')}
        />
      )}
      <UnsentList />
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        rule={t('rules.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      {/* A browser talks to the server that sent it the page. */}
      {Platform.OS !== 'web' && (
        <FormTextField
          control={control}
          name="server"
          label={t('signIn.server')}
          rule={t(isBlocked(typedServer) ? 'signIn.httpsNeeded' : 'signIn.serverRule')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
      )}
      <LanguageField />
      <Button
        kind="plain"
        size="small"
        label={t('signIn.haveCode')}
        onPress={() => goOn(rememberCodeRequest)}
      />
    </Screen>
  );
}
