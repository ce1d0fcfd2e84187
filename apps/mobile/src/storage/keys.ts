/** Whose records these are: one user in one company on one server. */
export interface Owner {
  serverUrl: string;
  /** Null while the user has no company. */
  companyId: string | null;
  userId: string;
}

export interface OwnerKeys {
  /** What all of the others start with. */
  all: string;
  /** Followed by a record's id. */
  slots: string;
  /** Followed by the time of a pack's newest load, so that keys sort oldest first. */
  packs: string;
  /** Followed by the time of a batch's first point. */
  points: string;
  /** Unreadable values that had to make way. */
  setAside: string;
  progress: string;
}

export const SESSION_KEY = 'ew|session';
export const TOKEN_KEY = 'ew.token';
export const OWNED_PREFIX = 'ew|o|';
/** Format 1 named no company in its keys. */
export const FORMAT_1_PREFIX = 'ew|u|';

export const preferenceKey = (name: string): string => `ew|preference|${name}`;

const keysUnder = (prefix: string): OwnerKeys => ({
  all: `${prefix}|`,
  slots: `${prefix}|r|`,
  packs: `${prefix}|h|`,
  points: `${prefix}|p|`,
  setAside: `${prefix}|x|`,
  progress: `${prefix}|sync`,
});

export const keysOf = ({ serverUrl, companyId, userId }: Owner): OwnerKeys =>
  keysUnder(`${OWNED_PREFIX}${serverUrl}|${companyId ?? ''}|${userId}`);

export const format1KeysOf = ({ serverUrl, userId }: Owner): OwnerKeys =>
  keysUnder(`${FORMAT_1_PREFIX}${serverUrl}|${userId}`);

/** The keys of whoever owns `key`, which starts with OWNED_PREFIX or FORMAT_1_PREFIX. */
export const keysBeside = (key: string): OwnerKeys =>
  keysUnder(key.split('|', key.startsWith(OWNED_PREFIX) ? 5 : 4).join('|'));
