import { memberPatchSchema, TEXT_LIMITS, type MemberPatch, type User } from '@earthworks/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, confirm, ErrorBanner, Screen, signal, useLeaveGuard } from '@/components/ui';
import { FormTextField } from '@/components/ui/form-text-field';
import { changedFields } from '@/features/account/changed-fields';
import { useAction } from '@/features/actions/use-action';
import { backend, refreshAccount, useMember } from '@/store/session';
import { RoleField } from './role-field';
import { StandingBanner } from './standing';
import { useAccessActions } from './use-access-actions';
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
  const { isDirty, dirtyFields } = useFormState({ control });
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

  const confirmDemotion = (): Promise<boolean> =>
    confirm({
      title: t('team.demoteSelfTitle'),
      message: t('team.demoteSelfMessage'),
      confirmLabel: t('team.demoteSelf'),
      destructive: true,
    });

  const saveWith = (patch: MemberPatch, then?: () => Promise<unknown>): Promise<void> =>
    handleSubmit(async (details) => {
      const changes = { ...changedFields(details, dirtyFields), ...patch };
      const isSteppingDown = isSelf && changes.role && changes.role !== 'admin' && changes.active !== false;
      if (isSteppingDown && !(await confirmDemotion())) return;
      if (Object.keys(changes).length > 0) await backend().updateMember(member.id, changes);
      await then?.();
      finish();
    })();
  const actions = useAccessActions(member, { saveWith, finish });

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
      <StandingBanner member={member} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('team.name')}
        rule={t('rules.text', { max: TEXT_LIMITS.displayName })}
        autoCapitalize="words"
      />
      <RoleField value={role.value} onChange={role.onChange} />
      {actions.map(({ label, kind, act }) => (
        <Button key={label} kind={kind} label={label} onPress={() => run(act)} />
      ))}
    </Screen>
  );
}
