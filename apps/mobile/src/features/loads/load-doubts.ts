import { searchWords, usualIfFarOff, type Load } from '@earthworks/shared';
import { loadsLike } from './hauls';
import type { LoadValues } from './load-draft';

/** What makes a valid load look like a slip, so that it is saved only once confirmed. */
export interface Doubts {
  /** The haul's usual quantity, which this one is far from. */
  usual: number | null;
  /** Another load with the same ticket. */
  sameTicket: Load | null;
}

/** T-0507, t 507 and T507 are one slip. */
const ticketKey = (ticket: string): string =>
  searchWords(ticket)
    .join('')
    .replace(/^(\D*)0+(?=\d)/, '$1');

function loadWithTicket(ticket: string, loads: readonly Load[], exceptId?: string): Load | null {
  const wanted = ticketKey(ticket);
  const hasIt = (load: Load): boolean =>
    load.ticket !== null && ticketKey(load.ticket) === wanted && load.id !== exceptId;
  return loads.find(hasIt) ?? null;
}

/** `loads` is newest first, and `others` count only for their tickets. Of an `edited` load, only what has changed is doubted. */
export function doubtsAbout(
  values: LoadValues,
  loads: readonly Load[],
  edited?: Load,
  others: readonly Load[] = [],
): Doubts | null {
  const alike = loadsLike(values, loads).filter(({ id }) => id !== edited?.id);
  if (alike.length === 0 && edited?.unit === values.unit) alike.push(edited);
  const earlier = alike.map(({ quantity }) => quantity);
  const isNewQuantity = values.quantity !== edited?.quantity || values.unit !== edited.unit;
  const { ticket } = values;

  const usual = isNewQuantity ? usualIfFarOff(values.quantity, earlier) : null;
  const sameTicket =
    ticket && ticket !== edited?.ticket ? loadWithTicket(ticket, [...loads, ...others], edited?.id) : null;
  return usual === null && sameTicket === null ? null : { usual, sameTicket };
}
