export const CODE_MINUTES = 10;
export const WRONG_TRIES_PER_CODE = 5;
export const TOKEN_DAYS = 90;

export const RATE_WINDOW_MINUTES = 15;
/** Allowed in any one window. Those per client leave room for 100 people behind one IP address. */
export const RATES = { codesPerAddress: 5, mailsPerClient: 600, triesPerClient: 1000 } as const;
