import { isQuantityJump } from '@earthworks/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, signal } from '@/components/ui';
import { useClock } from '@/features/time/clock';
import { useFormat } from '@/i18n/format';
import { useRecords } from '@/store/records';
import { checkDraft, type DraftProblems, type LoadDraft, type LoadValues } from './load-draft';

export interface LoadCheck {
  /** Empty until a save has been tried. */
  problems: DraftProblems;
  /** Names the fields to mend, for when they are scrolled out of view. */
  summary: string | null;
  /** The values to save, or null when there is a problem or the user takes back a likely slip. */
  accept: () => Promise<LoadValues | null>;
}

/** `edited` is the load being corrected. Its quantity is then the one to compare with. */
export function useLoadCheck(draft: LoadDraft, edited?: LoadValues): LoadCheck {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useClock((clock) => clock.now);
  const [isShown, setShown] = useState(false);
  const { values, problems } = checkDraft(draft, now);

  const fields = [
    problems.material && t('entities.material'),
    problems.quantity && t('load.quantity'),
    problems.vehicle && t('entities.vehicle'),
    problems.at && t('load.time'),
    problems.note && t('load.note'),
  ];
  const summary = t('load.notSaved', { fields: fields.filter(Boolean).join(', ') });

  async function accept(): Promise<LoadValues | null> {
    setShown(!values);
    if (!values) {
      signal('failed', summary);
      return null;
    }
    const { materialId, quantity, unit } = values;
    const isAlike = (load: LoadValues): boolean => load.materialId === materialId && load.unit === unit;
    const previous = edited && isAlike(edited) ? edited : useRecords.getState().loads.find(isAlike);
    if (!previous || !isQuantityJump(quantity, previous.quantity)) return values;

    const entered = format.quantity(quantity, unit);
    const isMeant = await confirm({
      title: t('load.jumpTitle', { quantity: entered }),
      message: t('load.jumpMessage', { quantity: format.quantity(previous.quantity, unit) }),
      confirmLabel: t('load.jumpConfirm', { quantity: entered }),
      cancelLabel: t('load.jumpCancel'),
    });
    return isMeant ? values : null;
  }

  return { problems: isShown ? problems : {}, summary: isShown && !values ? summary : null, accept };
}
