import { useTranslation } from 'react-i18next';
import { ask, useLeaveGuard } from '@/components/ui';
import type { Action } from '@/features/actions/use-action';

interface Ways {
  /** Resolves false when the load was not saved. */
  save: () => Promise<boolean>;
  /** Offered only by a form that keeps drafts. */
  keep?: () => Promise<void>;
  discard?: () => void;
}

/** Asks what becomes of a filled form that is being left. */
export function useUnsavedLoadGuard(isFilled: boolean, action: Action, { save, keep, discard }: Ways): void {
  const { t } = useTranslation();

  async function settle(leave: () => void): Promise<void> {
    const answer = await ask({
      title: t('load.leaveTitle'),
      answers: [
        { value: 'save', label: t('load.saveLoad') },
        ...(keep ? [{ value: 'keep', label: t('load.keepDraft'), kind: 'secondary' } as const] : []),
        { value: 'discard', label: t('load.discard'), kind: 'danger' },
      ],
      cancelLabel: t('common.keepEditing'),
    });
    if (answer === null || (answer === 'save' && !(await save()))) return;
    if (answer === 'keep') await keep?.();
    if (answer === 'discard') discard?.();
    leave();
  }

  useLeaveGuard(isFilled, (leave) => action.run(() => settle(leave)));
}
