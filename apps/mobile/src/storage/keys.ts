/** Whose records these are: one user in one company on one server. */
export interface Owner {
  serverUrl: string;
  /** Null while the user has no company. */
  companyId: string | null;
  userId: string;
}

export interface OwnerKeys {
  /** Followed by a record's id. */
  slots: string;
  /** Followed by a point's time, so that keys sort oldest first. */
  points: string;
  /** Unreadable slots that had to make way. */
  setAside: string;
  progress: string;
}

export const SESSION_KEY = 'ew|session';
export const TOKEN_KEY = 'ew.token';
export const OWNED_PREFIX = 'ew|u|';

export const preferenceKey = (name: string): string => `ew|preference|${name}`;

const keysUnder = (prefix: string): OwnerKeys => ({
  slots: `${prefix}|r|`,
  points: `${prefix}|p|`,
  setAside: `${prefix}|x|`,
  progress: `${prefix}|sync`,
});

export const keysOf = ({ serverUrl, userId }: Owner): OwnerKeys =>
  keysUnder(`${OWNED_PREFIX}${serverUrl}|${userId}`);

/** The keys of whoever owns `key`, which starts with OWNED_PREFIX. */
export const keysBeside = (key: string): OwnerKeys => keysUnder(key.split('|', 4).join('|'));
