import { DAY_MS, DEVICE_HISTORY_DAYS, type Load, type Shift } from '@earthworks/shared';
import { t } from 'i18next';
import { ask } from '@/components/ui';
import { allPages } from '@/features/queries/all-pages';
import { editRecord, findRecord, useRecords } from '@/store/records';
import { backend, currentMember } from '@/store/session';
import { saveShift } from './shift-actions';

async function loadsOf(shift: Shift): Promise<Load[]> {
  const isOnDevice =
    shift.userId === currentMember().user.id &&
    Date.now() - Date.parse(shift.startAt) < DEVICE_HISTORY_DAYS * DAY_MS;
  if (isOnDevice) return useRecords.getState().loads.filter((load) => load.shiftId === shift.id);

  const pages = await allPages((page) => backend().searchLoads({ ...page, shiftId: shift.id }));
  return pages.flatMap(({ loads }) => loads).map((load) => findRecord('load', load.id) ?? load);
}

/** Saves changes to a shift, and offers to take its loads along to a new site. False when the user backs out. */
export async function correctShift(shift: Shift, changes: Parameters<typeof saveShift>[1]): Promise<boolean> {
  const { siteId = shift.siteId } = changes;
  const loads =
    siteId === shift.siteId
      ? []
      : (await loadsOf(shift)).filter((load) => load.siteId === shift.siteId && !load.deleted);
  const shouldMove =
    loads.length > 0 &&
    (await ask({
      title: t('shift.moveLoadsTitle', { count: loads.length }),
      answers: [
        { value: true, label: t('shift.moveLoads') },
        { value: false, label: t('shift.leaveLoads'), kind: 'secondary' },
      ],
    }));
  if (shouldMove === null) return false;

  // The shift goes last: if this is cut short, saving again offers the loads that are left.
  for (const load of shouldMove ? loads : []) await editRecord('load', load, { siteId });
  await saveShift(shift, changes);
  return true;
}
