import { verifyRequestSchema } from '@earthworks/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, Screen, Text } from '@/components/ui';
import { FormTextField } from '@/components/ui/form-text-field';
import { useAction } from '@/features/actions/use-action';
import { requestCode, signIn } from '@/store/session';
import { UnsentList } from './unsent-list';

interface Props {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: Props): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const [wasResent, setResent] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(verifyRequestSchema),
    defaultValues: { email, code: '' },
  });
  const submit = (): void => action.run(handleSubmit(({ code }) => signIn(email, code)));
  const resend = (): void => action.run(() => requestCode(email).then(() => setResent(true)));

  return (
    <Screen
      kind="gate"
      title={t('signIn.codeTitle')}
      footer={
        <>
          <ErrorBanner error={action.error} />
          <Button label={t('signIn.title')} busy={action.isRunning} onPress={submit} />
        </>
      }
    >
      <Text tone="secondary" aria-live="polite">
        {t(wasResent ? 'signIn.codeResent' : 'signIn.codeSent', { email })}
      </Text>
      <FormTextField
        figure
        autoFocus
        control={control}
        name="code"
        label={t('signIn.code')}
        hint={t('signIn.codeHint')}
        rule={t('signIn.codeRule')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
      <Button kind="secondary" size="small" label={t('signIn.resend')} onPress={resend} />
      <Button kind="plain" size="small" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      <UnsentList />
    </Screen>
  );
}
