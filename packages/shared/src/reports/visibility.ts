import type { Load, Shift } from '../schemas/records';
import type { Role } from '../schemas/values';
import { hasRole } from '../writes/rights';

interface Reader {
  id: string;
  role: Role | null;
}

export const seesEveryone = ({ role }: Reader): boolean => hasRole(role, 'foreman');

/** Whether a search or a look-up by id may find this entry. */
export const maySee = (reader: Reader, entry: Shift | Load): boolean =>
  !entry.deleted && (seesEveryone(reader) || entry.userId === reader.id);
