import { isOpenShift, type Shift } from '@earthworks/shared';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/ui';
import { findRecord, useRecords } from '@/store/records';

/** A form goes when its shift is closed elsewhere. While it `hasUnsaved` entries, this says what became of them. */
export function useEndedWarning({ id }: Shift, hasUnsaved: boolean): void {
  const { t } = useTranslation();
  useEffect(() => {
    if (!hasUnsaved) return undefined;
    const stop = useRecords.subscribe(() => {
      const shift = findRecord('shift', id);
      if (!shift || isOpenShift(shift)) return;
      stop();
      void confirm({
        title: t('shift.endedTitle'),
        message: t('shift.endedMessage'),
        confirmLabel: t('shift.seeShift'),
        cancelLabel: t('common.ok'),
      }).then((agreed) => agreed && router.push(`/shift/${id}`));
    });
    return stop;
  }, [id, hasUnsaved, t]);
}
