import { createHmac } from 'node:crypto';
import { HOUR_MS } from '@earthworks/shared';
import { isAPIError } from 'better-auth/api';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { betterAuth } from 'better-auth/minimal';
import { bearer } from 'better-auth/plugins/bearer';
import { emailOTP } from 'better-auth/plugins/email-otp';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { authAccounts, authSessions, authUsers, authVerifications } from '../db/schema';
import type { Log } from '../log';
import { CODE_MINUTES, RATES, TOKEN_DAYS, WRONG_TRIES_PER_CODE } from './limits';

export const SESSIONS = Symbol('sessions');

/** Someone who has proved that they read an address. */
export interface Identity {
  id: string;
  email: string;
}

/** Codes and tokens. The only code that knows better-auth, whose own routes are never mounted. */
export interface Sessions {
  issueCode(email: string): Promise<string>;
  /** Null for a wrong, spent or expired code. */
  open(email: string, code: string): Promise<{ identity: Identity; token: string } | null>;
  find(token: string): Promise<Identity | null>;
  close(token: string): Promise<void>;
}

const HOUR_S = HOUR_MS / 1000;
const MAX_VOUCHED = 5000;
const asBearer = (token: string): Headers => new Headers({ authorization: `Bearer ${token}` });

export function createSessions(db: Database, secret: string, log: Log): Sessions {
  const schema = {
    user: authUsers,
    session: authSessions,
    account: authAccounts,
    verification: authVerifications,
  };
  const { api } = betterAuth({
    secret,
    // Required, though no link is ever made from it.
    baseURL: 'http://localhost',
    database: drizzleAdapter(db, { provider: 'pg', schema }),
    session: { expiresIn: TOKEN_DAYS * 24 * HOUR_S, updateAge: HOUR_S },
    telemetry: { enabled: false },
    // The details that come with a message may hold a token.
    logger: { level: 'error', log: (_level, message) => log.error(`Sign-in: ${message.split('\n')[0]}`) },
    plugins: [
      // A token as it is stored is useless without its signature.
      bearer({ requireSignature: true }),
      emailOTP({
        expiresIn: CODE_MINUTES * 60,
        allowedAttempts: WRONG_TRIES_PER_CODE,
        storeOTP: {
          hash: (code) => Promise.resolve(createHmac('sha256', secret).update(`code ${code}`).digest('hex')),
        },
        // Sending from here would hide a mail failure from the user.
        sendVerificationOTP: () => Promise.reject(new Error('Codes are sent by the caller of issueCode.')),
      }),
    ],
  });

  // Requests for one address that arrive together can collide. The rate limit keeps them few.
  async function issueCode(email: string, tries: number): Promise<string> {
    try {
      return await api.createVerificationOTP({ body: { email, type: 'sign-in' } });
    } catch (error) {
      if (tries > 1) return issueCode(email, tries - 1);
      throw error;
    }
  }

  // better-auth's check costs as much as a whole write, so it runs once an hour for each token. In between
  // it is enough that the session's row is still there, which notices a sign-out through any process.
  const vouchedFor = new Map<string, { sessionId: string; identity: Identity }>();
  let vouchedInHour = 0;
  const sessionRow = db
    .select({ id: authSessions.id })
    .from(authSessions)
    .where(eq(authSessions.id, sql.placeholder('sessionId')))
    .prepare('session_row');

  async function find(token: string): Promise<Identity | null> {
    const hour = Math.floor(Date.now() / HOUR_MS);
    if (hour !== vouchedInHour) vouchedFor.clear();
    vouchedInHour = hour;
    const known = vouchedFor.get(token);
    if (known) return (await sessionRow.execute(known)).length > 0 ? known.identity : null;

    const found = await api.getSession({ headers: asBearer(token) });
    if (!found) return null;
    if (vouchedFor.size < MAX_VOUCHED)
      vouchedFor.set(token, { sessionId: found.session.id, identity: found.user });
    return found.user;
  }

  return {
    issueCode: (email) => issueCode(email, RATES.codesPerAddress),
    async open(email, otp) {
      try {
        const { headers, response } = await api.signInEmailOTP({ body: { email, otp }, returnHeaders: true });
        const token = headers.get('set-auth-token');
        if (!token) throw new Error('The sign-in gave no token.');
        return { identity: response.user, token };
      } catch (error) {
        if (isAPIError(error) && error.statusCode < 500) return null;
        throw error;
      }
    },
    find,
    close: async (token) => void (await api.signOut({ headers: asBearer(token) })),
  };
}
