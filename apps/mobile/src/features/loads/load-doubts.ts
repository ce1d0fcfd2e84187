import { usualIfFarOff, type Load } from '@earthworks/shared';
import { loadsLike } from './hauls';
import type { LoadValues } from './load-draft';

/** What makes a valid load look like a slip, so that it is saved only once confirmed. */
export interface Doubts {
  /** The haul's usual quantity, which this one is far from. */
  usual: number | null;
  /** Another load with the same ticket. */
  sameTicket: Load | null;
}

function loadWithTicket(ticket: string, loads: readonly Load[], exceptId?: string): Load | null {
  const wanted = ticket.toUpperCase();
  const hasIt = (load: Load): boolean =>
    load.ticket?.length === ticket.length && load.ticket.toUpperCase() === wanted && load.id !== exceptId;
  return loads.find(hasIt) ?? null;
}

/** `loads` is newest first. Of an `edited` load, only what has changed is doubted. */
export function doubtsAbout(values: LoadValues, loads: readonly Load[], edited?: Load): Doubts | null {
  const alike = loadsLike(values, loads).filter(({ id }) => id !== edited?.id);
  if (alike.length === 0 && edited?.unit === values.unit) alike.push(edited);
  const earlier = alike.map(({ quantity }) => quantity);
  const isNewQuantity = values.quantity !== edited?.quantity || values.unit !== edited.unit;
  const { ticket } = values;

  const usual = isNewQuantity ? usualIfFarOff(values.quantity, earlier) : null;
  const sameTicket = ticket && ticket !== edited?.ticket ? loadWithTicket(ticket, loads, edited?.id) : null;
  return usual === null && sameTicket === null ? null : { usual, sameTicket };
}
