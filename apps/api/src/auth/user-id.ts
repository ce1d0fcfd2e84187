import { v5 } from 'uuid';

/**
 * Phones file their records under their user's id. Deriving it from the address gives someone who is
 * invited again after a restore the same one, and so their phone's records back.
 */
export const userIdOf = (email: string): string => v5(`mailto:${email}`, v5.URL);

/** A person has at most one invitation from a company. */
export const invitationIdOf = ({ id, companyId }: { id: string; companyId: string }): string =>
  v5(`${id} ${companyId}`, v5.URL);
