import type { MemberPatch, User } from '@earthworks/shared';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/backend/errors';
import { confirm, type ButtonKind } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { backend, useMember } from '@/store/session';
import { tellMailFailed } from './mail-failed';
import { standingOf } from './standing';
import { refetchTeam } from './use-team';

interface AccessAction {
  label: string;
  kind: ButtonKind;
  act: () => Promise<void>;
}

interface Form {
  /** Saves the form's changes with `patch`, does `then`, and leaves. */
  saveWith: (patch: MemberPatch, then?: () => Promise<unknown>) => Promise<void>;
  finish: () => void;
}

/** What an admin can do about a person's access, by where that person stands. */
export function useAccessActions(member: User, { saveWith, finish }: Form): AccessAction[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { user, company } = useMember();
  const { id, displayName: name, email, lastSyncAt } = member;
  const isSelf = user.id === id;

  const confirmed = (label: string, title: string, message: string): Promise<boolean> =>
    confirm({ title, message, confirmLabel: label, destructive: true });

  async function deactivate(): Promise<void> {
    const [open] = (await backend().searchShifts({ userId: id, mark: 'open', limit: 1 })).shifts;
    const timeOf = (instant: string): string => format.dayAndTime(instant, company.timeZone);
    const message = [
      t(isSelf ? 'team.deactivateSelfMessage' : 'team.deactivateMessage'),
      open && t('team.openShift', { time: timeOf(open.startAt) }),
      lastSyncAt ? t('team.lastSync', { time: timeOf(lastSyncAt) }) : t('team.noSync'),
    ];
    const title = isSelf ? t('team.deactivateSelfTitle') : t('team.deactivateTitle', { name });
    if (await confirmed(t('team.deactivate'), title, message.filter(Boolean).join('\n\n'))) {
      await saveWith({ active: false });
    }
  }

  async function signOut(): Promise<void> {
    if (await confirmed(t('team.signOut'), t('team.signOutTitle', { name }), t('team.signOutMessage'))) {
      await saveWith({}, () => backend().signOutMember(id));
    }
  }

  async function withdraw(): Promise<void> {
    if (!(await confirmed(t('team.withdraw'), t('team.withdrawTitle'), t('team.withdrawMessage', { email }))))
      return;
    try {
      await backend().withdrawInvitation(id);
    } catch (error) {
      if (!(error instanceof ApiError && error.detail.code === 'already_joined')) throw error;
      // Someone with entries stays on the list. Someone who joined meanwhile now has a Deactivate button.
      const present = (await refetchTeam()).find((each) => each.id === id);
      if (present?.authId !== null) throw error;
      await backend().updateMember(id, { active: false });
    }
    finish();
  }

  const inviteAgain: AccessAction = {
    label: t('team.inviteAgain'),
    kind: 'secondary',
    act: () =>
      saveWith({}, async () => {
        if ((await backend().inviteAgain(id)).mailFailedAt) await tellMailFailed(t, email);
      }),
  };

  switch (standingOf(member)) {
    case 'working':
      return [
        { label: t('team.signOut'), kind: 'secondary', act: signOut },
        { label: t('team.deactivate'), kind: 'danger', act: deactivate },
      ];
    case 'deactivated':
      return [{ label: t('team.reactivate'), kind: 'secondary', act: () => saveWith({ active: true }) }];
    case 'invited':
    case 'mailFailed':
      return [inviteAgain, { label: t('team.withdraw'), kind: 'danger', act: withdraw }];
    case 'left':
    case 'notJoined':
      return [inviteAgain];
  }
}
