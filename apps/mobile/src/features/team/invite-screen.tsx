import { invitationSchema, TEXT_LIMITS, type Invitation } from '@earthworks/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/backend/errors';
import { Button, ErrorBanner, Screen, signal, useLeaveGuard } from '@/components/ui';
import { FormTextField } from '@/components/ui/form-text-field';
import { useAction } from '@/features/actions/use-action';
import { backend } from '@/store/session';
import { tellMailFailed } from './mail-failed';
import { RoleField } from './role-field';
import { refreshTeam } from './use-team';

const TAKEN = 'email_taken';

const isTaken = (cause: unknown): boolean => cause instanceof ApiError && cause.detail.code === TAKEN;

export function InviteScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: '', displayName: '', role: 'worker' },
  });
  const { isDirty, errors } = useFormState({ control });
  const { field: role } = useController({ control, name: 'role' });
  const leave = useLeaveGuard(isDirty);
  const { run, isRunning, error } = useAction();

  async function invite(invitation: Invitation): Promise<void> {
    const { email, mailFailedAt } = await backend().invite(invitation);
    await refreshTeam();
    signal(mailFailedAt ? 'failed' : 'saved');
    leave();
    if (mailFailedAt) await tellMailFailed(t, email);
  }

  const submit = handleSubmit((invitation) =>
    invite(invitation).catch((cause: unknown) => {
      if (!isTaken(cause)) throw cause;
      setError('email', { type: TAKEN }, { shouldFocus: true });
    }),
  );

  return (
    <Screen
      title={t('team.inviteTitle')}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('team.invite')} busy={isRunning} onPress={() => run(submit)} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="email"
        label={t('team.email')}
        hint={t('team.emailHint')}
        rule={errors.email?.type === TAKEN ? t(`refusals.${TAKEN}`) : t('rules.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('team.optionalName')}
        rule={t('rules.optionalText', { max: TEXT_LIMITS.displayName })}
        autoCapitalize="words"
      />
      <RoleField value={role.value} onChange={role.onChange} />
    </Screen>
  );
}
