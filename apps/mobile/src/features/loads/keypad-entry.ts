import { TEXT_LIMITS } from '@earthworks/shared';

export const LETTERS_KEY = 'ABC';
const MAX_QUANTITY_LENGTH = 8;

export interface KeypadEntry {
  quantity: string;
  ticket: string;
  /** Where the keys type. */
  cell: 'quantity' | 'ticket';
  /** The system keyboard stands in for the keys, for a ticket with letters. */
  hasLetters: boolean;
}

export const EMPTY_ENTRY: KeypadEntry = { quantity: '', ticket: '', cell: 'quantity', hasLetters: false };

export const erased = (entry: KeypadEntry): KeypadEntry => ({
  ...entry,
  [entry.cell]: entry[entry.cell].slice(0, -1),
});

/** The entry after a digit, the decimal mark or `LETTERS_KEY`. */
export function withKey(entry: KeypadEntry, key: string): KeypadEntry {
  const { quantity, ticket, cell } = entry;
  if (key === LETTERS_KEY) return { ...entry, hasLetters: true };
  if (cell === 'ticket')
    return ticket.length < TEXT_LIMITS.ticket ? { ...entry, ticket: ticket + key } : entry;
  const isSecondMark = /\D/.test(key) && /[.,]/.test(quantity);
  return isSecondMark || quantity.length >= MAX_QUANTITY_LENGTH
    ? entry
    : { ...entry, quantity: quantity + key };
}
