import { v5 } from 'uuid';

/**
 * Phones file their records under their user's id. Deriving it from the address gives someone who is
 * invited again after a restore the same one, and so their phone's records back.
 */
export const userIdOf = (email: string): string => v5(`mailto:${email}`, v5.URL);
