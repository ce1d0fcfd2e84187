import { randomUUID } from 'node:crypto';
import { HOUR_MS, toInstant } from '@earthworks/shared';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { makeSignature } from 'better-auth/crypto';
import { betterAuth } from 'better-auth/minimal';
import { bearer } from 'better-auth/plugins/bearer';
import { and, eq, isNull, ne } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { authAccounts, authSessions, authUsers, authVerifications } from '../db/schema';
import type { Log } from '../log';
import { TOKEN_DAYS } from './limits';

export const SESSIONS = Symbol('sessions');

/** Someone who has proved that they read an address, and the session in which they did. */
export interface Identity {
  authId: string;
  email: string;
  sessionId: string;
}

/** Tokens. The only code that knows better-auth, whose own routes are never mounted. */
export interface Sessions {
  open(email: string): Promise<{ identity: Identity; token: string }>;
  /** Whom a token was given to. `AccountsService.read` tells whether it still holds. */
  identify(token: string): Promise<Identity | null>;
  close(token: string): Promise<void>;
}

const HOUR_S = HOUR_MS / 1000;
const MAX_VOUCHED = 5000;
const asBearer = (token: string): Headers => new Headers({ authorization: `Bearer ${token}` });

/** Ends a person's tokens for good, all but that of `keptSessionId`. */
export async function endTokens(tx: Database, authId: string, keptSessionId = ''): Promise<void> {
  const { userId, id, endedAt } = authSessions;
  await tx
    .update(authSessions)
    .set({ endedAt: toInstant(Date.now()) })
    .where(and(eq(userId, authId), ne(id, keptSessionId), isNull(endedAt)));
}

export function createSessions(db: Database, secret: string, log: Log): Sessions {
  const schema = {
    user: authUsers,
    session: authSessions,
    account: authAccounts,
    verification: authVerifications,
  };
  const { api, $context } = betterAuth({
    secret,
    // Required, though no link is ever made from it.
    baseURL: 'http://localhost',
    database: drizzleAdapter(db, { provider: 'pg', schema }),
    session: { expiresIn: TOKEN_DAYS * 24 * HOUR_S, updateAge: HOUR_S },
    telemetry: { enabled: false },
    // The details that come with a message may hold a token.
    logger: { level: 'error', log: (_level, message) => log.error(`Sign-in: ${message.split('\n')[0]}`) },
    // A token as it is stored is useless without its signature.
    plugins: [bearer({ requireSignature: true })],
  });

  async function open(email: string): ReturnType<Sessions['open']> {
    const now = new Date();
    const { authId } = onlyRow(
      await db
        .insert(authUsers)
        .values({ id: randomUUID(), email, name: '', emailVerified: true, createdAt: now, updatedAt: now })
        .onConflictDoUpdate({ target: authUsers.email, set: { updatedAt: now } })
        .returning({ authId: authUsers.id }),
    );
    const { id: sessionId, token } = await (await $context).internalAdapter.createSession(authId);
    return {
      identity: { authId, email, sessionId },
      token: `${token}.${await makeSignature(token, secret)}`,
    };
  }

  // better-auth's check costs as much as a whole write, so it runs once an hour for each token. In between
  // it is enough to read the session's row, which notices a sign-out through any process.
  const vouchedFor = new Map<string, Identity>();
  let vouchedInHour = 0;

  async function identify(token: string): Promise<Identity | null> {
    const hour = Math.floor(Date.now() / HOUR_MS);
    if (hour !== vouchedInHour) vouchedFor.clear();
    vouchedInHour = hour;
    const known = vouchedFor.get(token);
    if (known) return known;

    const found = await api.getSession({ headers: asBearer(token) });
    if (!found) return null;
    const identity = { authId: found.user.id, email: found.user.email, sessionId: found.session.id };
    if (vouchedFor.size < MAX_VOUCHED) vouchedFor.set(token, identity);
    return identity;
  }

  return {
    open,
    identify,
    close: async (token) => void (await api.signOut({ headers: asBearer(token) })),
  };
}
