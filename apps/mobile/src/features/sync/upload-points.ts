import { MAX_POINTS_PER_CALL } from '@earthworks/shared';
import type { CoreBackend } from '@/backend/backend';
import type { Replica } from '@/store/replica';

/** Points wait until the server has their shift as the device has it, since it keeps none outside its times. */
export async function uploadPoints(replica: Replica, backend: CoreBackend): Promise<void> {
  const due = (await replica.points.list()).filter(({ shiftId }) => !replica.slots.get(shiftId)?.write);
  for (let start = 0; start < due.length && replica.isOpen(); start += MAX_POINTS_PER_CALL) {
    const batch = due.slice(start, start + MAX_POINTS_PER_CALL);
    await backend.sendPoints(batch);
    await replica.points.remove(batch);
  }
}
