import { memberPatchSchema, TEXT_LIMITS, type MemberPatch, type User } from '@earthworks/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  confirm,
  ErrorBanner,
  FormTextField,
  Screen,
  signal,
  useLeaveGuard,
} from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { backend, refreshAccount, useMember } from '@/store/session';
import { RoleField } from './role-field';
import { refreshTeam } from './use-team';

const memberFormSchema = memberPatchSchema.pick({ displayName: true, role: true }).required();

export function MemberForm({ member }: { member: User }): ReactElement {
  const { t } = useTranslation();
  const isSelf = useMember().user.id === member.id;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(memberFormSchema),
    values: { displayName: member.displayName, role: member.role ?? 'worker' },
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = useFormState({ control });
  const { field: role } = useController({ control, name: 'role' });
  const leave = useLeaveGuard(isDirty);
  const { run, isRunning, error } = useAction();

  function finish(): void {
    signal('saved');
    leave();
    void refreshTeam();
    // Should this fail, the next sync brings the change.
    if (isSelf) refreshAccount().catch(() => undefined);
  }

  const saveWith = (patch: MemberPatch): Promise<void> =>
    handleSubmit(async (details) => {
      await backend().updateMember(member.id, { ...details, ...patch });
      finish();
    })();

  async function deactivate(): Promise<void> {
    const agreed = await confirm({
      title: t('team.deactivateTitle', { name: member.displayName }),
      message: t('team.deactivateMessage'),
      confirmLabel: t('team.deactivate'),
      destructive: true,
    });
    if (agreed) await saveWith({ active: false });
  }

  async function withdraw(): Promise<void> {
    const agreed = await confirm({
      title: t('team.withdrawTitle'),
      message: t('team.withdrawMessage', { email: member.email }),
      confirmLabel: t('team.withdraw'),
      destructive: true,
    });
    if (!agreed) return;
    await backend().withdrawInvitation(member.id);
    finish();
  }

  function accessButton(): ReactElement {
    if (!member.active)
      return (
        <Button
          kind="secondary"
          label={t('team.reactivate')}
          onPress={() => run(() => saveWith({ active: true }))}
        />
      );
    if (member.authId === null)
      return <Button kind="danger" label={t('team.withdraw')} onPress={() => run(withdraw)} />;
    return <Button kind="danger" label={t('team.deactivate')} onPress={() => run(deactivate)} />;
  }

  return (
    <Screen
      title={t('team.member')}
      subtitle={member.email}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('common.save')} busy={isRunning} onPress={() => run(() => saveWith({}))} />
        </>
      }
    >
      {!member.active && <Banner tone="warning" icon="ban" text={t('team.deactivated')} />}
      <FormTextField
        control={control}
        name="displayName"
        label={t('team.name')}
        rule={t('rules.text', { max: TEXT_LIMITS.displayName })}
        autoCapitalize="words"
      />
      <RoleField value={role.value} onChange={role.onChange} />
      {accessButton()}
    </Screen>
  );
}
