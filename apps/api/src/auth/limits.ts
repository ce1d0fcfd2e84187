import { DAY_MS, MINUTE_MS, type ErrorDetail } from '@earthworks/shared';

export const TOKEN_DAYS = 90;

export interface Rate {
  /** In any one window. */
  allowed: number;
  windowMs: number;
  refusal: Pick<ErrorDetail, 'message' | 'reason'>;
}

const perQuarterHour = (allowed: number): Rate => ({
  allowed,
  windowMs: 15 * MINUTE_MS,
  refusal: { message: 'Too many requests. Try again in 15 minutes.' },
});

/** A client is an IP address. Its own limits leave room for 100 people behind one. */
export const RATES = {
  codesPerAddressAndClient: perQuarterHour(5),
  codesPerAddress: perQuarterHour(25),
  wrongTriesPerAddressAndClient: perQuarterHour(5),
  wrongTriesPerAddress: perQuarterHour(25),
  mailsPerClient: perQuarterHour(600),
  triesPerClient: perQuarterHour(1000),
  invitationsPerAddressAndCompany: {
    allowed: 3,
    windowMs: DAY_MS,
    refusal: { reason: 'too_many_invitations', message: 'This address has had 3 invitations in a day.' },
  },
} satisfies Record<string, Rate>;
