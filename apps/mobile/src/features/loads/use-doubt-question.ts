import type { Load } from '@earthworks/shared';
import { useTranslation } from 'react-i18next';
import { useWording } from '@/features/wording/use-wording';
import { dotted, useFormat } from '@/i18n/format';
import { othersLoads } from '@/store/records';
import { useMember } from '@/store/session';
import { doubtsAbout } from './load-doubts';
import type { LoadValues } from './load-draft';

export interface DoubtQuestion {
  title: string;
  message: string;
  confirmLabel: string;
}

type QuestionFor = (values: LoadValues, loads: readonly Load[], edited?: Load) => DoubtQuestion | null;

/** Returns what to ask before a load is saved, if anything. */
export function useDoubtQuestion(): QuestionFor {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const { timeZone } = useMember().company;

  return (values, loads, edited) => {
    const doubts = doubtsAbout(values, loads, edited, values.ticket ? othersLoads() : []);
    if (!doubts) return null;
    const { usual, sameTicket } = doubts;
    const quantity = format.quantity(values.quantity, values.unit);
    const reasons = [
      usual !== null && t('load.jumpMessage', { quantity: format.quantity(usual, values.unit) }),
      sameTicket &&
        t('load.ticketSeen', {
          ticket: values.ticket,
          load: dotted(wording.load(sameTicket), format.dayAndTime(sameTicket.at, timeZone)),
        }),
    ];
    return {
      title: usual === null ? t('load.ticketTitle') : t('load.jumpTitle', { quantity }),
      message: reasons.filter(Boolean).join(' '),
      confirmLabel: t('load.jumpConfirm', { quantity }),
    };
  };
}
