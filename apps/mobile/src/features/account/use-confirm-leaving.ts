import { useTranslation } from 'react-i18next';
import { ask, confirm } from '@/components/ui';
import { useOpenShift } from '@/features/shifts/open-shift';
import { syncNow } from '@/features/sync/sync-service';
import { useRecords } from '@/store/records';
import { useSession } from '@/store/session';
import { useSyncStatus } from '@/store/sync-status';

const countUnsent = (): number => useRecords.getState().pending.size + useSyncStatus.getState().waitingPoints;

/** Whether to go on with leaving the company. Its unsent records go first, since they cannot afterwards. */
export function useConfirmLeaving(): (title: string, confirmLabel: string) => Promise<boolean> {
  const { t } = useTranslation();
  const isCheckedIn = useOpenShift() !== undefined;

  return async (title, confirmLabel) => {
    const { user, company } = useSession.getState();
    if (!company) return true;
    const message = [
      t('membership.leaveMessage', { company: company.name }),
      isCheckedIn && t('membership.leaveOpenShift'),
      user?.role === 'admin' && t('membership.leaveAsAdmin'),
    ];
    const question = { title, message: message.filter(Boolean).join(' '), confirmLabel, destructive: true };
    if (!(await confirm(question))) return false;

    if (countUnsent() > 0) await syncNow();
    if (countUnsent() === 0) return true;
    await ask({
      title: t('membership.unsentTitle'),
      message: t('membership.unsentMessage', { company: company.name }),
      answers: [],
      cancelLabel: t('common.ok'),
    });
    return false;
  };
}
