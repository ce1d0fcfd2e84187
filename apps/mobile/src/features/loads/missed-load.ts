import { addMinutes, type Load, type Shift } from '@earthworks/shared';
import type { Format } from '@/i18n/format';
import { loadsLike, usualQuantities } from './hauls';
import { draftOf, type LoadDraft } from './load-draft';

/** The last minute of a closed shift. On an open one, null for the moment of saving. */
export function missedLoadTime({ startAt, endAt }: Shift): string | null {
  const lastMinute = endAt && addMinutes(endAt, -1);
  return lastMinute !== null && lastMinute < startAt ? startAt : lastMinute;
}

/** The form for another load like `load`: its haul, and its quantity unless the haul is weighed. */
export function anotherLike(load: Load, loads: readonly Load[], format: Format): LoadDraft {
  const draft = draftOf(load, format);
  const isUsual = !load.ticket && usualQuantities(loadsLike(load, loads)).length > 0;
  return { ...draft, quantity: isUsual ? draft.quantity : '', ticket: '', note: '' };
}
