import type { TFunction } from 'i18next';
import { ask } from '@/components/ui';

export const tellMailFailed = (t: TFunction, email: string): Promise<unknown> =>
  ask({
    title: t('team.mailFailedTitle'),
    message: t('team.mailFailedMessage', { email }),
    answers: [],
    cancelLabel: t('common.ok'),
  });
