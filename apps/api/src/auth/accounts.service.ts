import {
  MINUTE_MS,
  toInstant,
  type Account,
  type Company,
  type Profile,
  type ProfilePatch,
  type ReceivedInvitation,
} from '@earthworks/shared';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';
import { DATABASE, onlyRow, type Database } from '../db/database';
import { authSessions, authUsers, companies, users } from '../db/schema';
import { ApiError } from '../http/api-error';
import type { Identity } from './sessions';
import { IS_INVITED, IS_PRESENT, nameFromEmail, rowOf, type Membership } from './standing';
import { invitationIdOf, userIdOf } from './user-id';

const { id, name, timeZone, defaultUnit, trackingPolicy, editWindowDays, createdAt } = companies;
export const COMPANY_FIELDS = { id, name, timeZone, defaultUnit, trackingPolicy, editWindowDays, createdAt };

export const deactivated = (): ApiError =>
  new ApiError(403, { code: 'user_deactivated', message: 'This account has been deactivated.' });

export interface TokenHolder {
  account: Account;
  isDeactivated: boolean;
  /** `ended` by `endTokens`, so that its holder can be told why, or `closed` by signing out. */
  token: 'valid' | 'ended' | 'closed';
}

interface Person {
  session: { id: string; endedAt: string | null } | null;
  ownName: string;
  place: Membership | null;
  company: Company | null;
}

@Injectable()
export class AccountsService {
  private readonly person: {
    execute(values: { id: string; authId: string; sessionId: string }): Promise<Person[]>;
  };

  constructor(@Inject(DATABASE) private readonly db: Database) {
    this.person = db
      .select({
        ownName: authUsers.name,
        place: users,
        company: COMPANY_FIELDS,
        session: { id: authSessions.id, endedAt: authSessions.endedAt },
      })
      .from(authUsers)
      .leftJoin(authSessions, eq(authSessions.id, sql.placeholder('sessionId')))
      .leftJoin(users, and(eq(users.id, sql.placeholder('id')), IS_PRESENT))
      .leftJoin(companies, eq(companies.id, users.companyId))
      .where(eq(authUsers.id, sql.placeholder('authId')))
      .prepare('person');
  }

  /** A deactivated person has no company. */
  async read({ authId, email, sessionId }: Identity): Promise<TokenHolder> {
    const id = userIdOf(email);
    const { ownName, place, company, session } = onlyRow(
      await this.person.execute({ id, authId, sessionId }),
    );
    const token = session === null ? 'closed' : session.endedAt === null ? 'valid' : 'ended';
    if (place?.active) {
      const { leftAt, mailFailedAt, lastSyncAt, ...user } = place;
      return { account: { user, company }, isDeactivated: false, token };
    }
    const displayName = ownName || nameFromEmail(email);
    const user = { id, authId, email, displayName, companyId: null, role: null };
    return {
      account: { user: { ...user, active: true, trackingConsent: false }, company: null },
      isDeactivated: place !== null,
      token,
    };
  }

  /** Refuses a deactivated person, unless another company has invited them. */
  async profileOf(identity: Identity): Promise<Profile> {
    const { account, isDeactivated } = await this.read(identity);
    const invitations = await this.invitationsOf(account.user.id);
    if (isDeactivated && invitations.length === 0) throw deactivated();
    return { ...account, invitations };
  }

  /** The name goes with the person. Consent is given to one company, so without one there is none to keep. */
  async change({ authId, email }: Identity, patch: ProfilePatch): Promise<void> {
    if (Object.keys(patch).length === 0) return;
    await this.db.transaction(async (tx) => {
      const { displayName } = patch;
      if (displayName) await tx.update(authUsers).set({ name: displayName }).where(eq(authUsers.id, authId));
      await tx
        .update(users)
        .set(patch)
        .where(and(eq(users.id, userIdOf(email)), IS_PRESENT, eq(users.active, true)));
    });
  }

  /** Writes at most once a minute. */
  async noteSync(userId: string, companyId: string): Promise<void> {
    const now = Date.now();
    const isStale = or(isNull(users.lastSyncAt), lt(users.lastSyncAt, toInstant(now - MINUTE_MS)));
    await this.db
      .update(users)
      .set({ lastSyncAt: toInstant(now) })
      .where(and(rowOf({ id: userId, companyId }), isStale));
  }

  async invitationsOf(userId: string): Promise<ReceivedInvitation[]> {
    const found = await this.db
      .select({ companyId: users.companyId, companyName: companies.name, role: users.role })
      .from(users)
      .innerJoin(companies, eq(companies.id, users.companyId))
      .where(and(eq(users.id, userId), IS_INVITED))
      .orderBy(companies.name, companies.id);
    return found.map(({ companyId, ...shown }) => ({
      id: invitationIdOf({ id: userId, companyId }),
      ...shown,
    }));
  }
}
