import type { Load } from '@earthworks/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, signal } from '@/components/ui';
import { useClock } from '@/features/time/clock';
import { checkDraft, type DraftProblems, type LoadDraft, type LoadValues, type MayPick } from './load-draft';
import { useDoubtQuestion } from './use-doubt-question';

export interface LoadCheck {
  /** Empty until a save has been tried. */
  problems: DraftProblems;
  /** Names the fields to mend, for when they are scrolled out of view. */
  summary: string | null;
  /**
   * The values to save, or null when there is a problem or the user takes back a likely slip.
   * Slips are told by comparing with `loads`, newest first.
   */
  accept: (loads: readonly Load[]) => Promise<LoadValues | null>;
}

/** `edited` is the load being corrected. */
export function useLoadCheck(draft: LoadDraft, mayPick: MayPick, edited?: Load): LoadCheck {
  const { t } = useTranslation();
  const questionFor = useDoubtQuestion();
  const now = useClock((clock) => clock.now);
  const [isShown, setShown] = useState(false);
  const { values, problems } = checkDraft(draft, { now, mayPick, edited });

  const fields = [
    problems.material && t('entities.material'),
    problems.quantity && t('load.quantity'),
    problems.otherSite && t(`load.otherSite.${draft.direction}`),
    problems.site && t('entities.site'),
    problems.vehicle && t('entities.vehicle'),
    problems.ticket && t('load.ticket'),
    problems.at && t('load.time'),
    problems.note && t('load.note'),
  ];
  const summary = t('load.notSaved', { fields: fields.filter(Boolean).join(', ') });

  async function accept(loads: readonly Load[]): Promise<LoadValues | null> {
    setShown(!values);
    if (!values) {
      signal('failed', summary);
      return null;
    }
    const question = questionFor(values, loads, edited);
    return !question || (await confirm({ ...question, cancelLabel: t('load.jumpCancel') })) ? values : null;
  }

  return { problems: isShown ? problems : {}, summary: isShown && !values ? summary : null, accept };
}
