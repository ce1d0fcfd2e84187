import { toInstant, type NewCompany, type Profile } from '@earthworks/shared';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { DATABASE, onlyRow, type Database } from '../db/database';
import { authUsers, companies, integrationKeys, shifts, users } from '../db/schema';
import { ApiError, conflict, notFound } from '../http/api-error';
import { SETTINGS, type Settings } from '../settings';
import { AccountsService } from './accounts.service';
import { endTokens, type Identity } from './sessions';
import {
  IS_INVITED,
  IS_WORKING,
  isInvited,
  isPresent,
  nameFromEmail,
  rowOf,
  withPersonLock,
  type Membership,
} from './standing';
import { invitationIdOf, userIdOf } from './user-id';

export const lastAdmin = (): ApiError =>
  conflict('last_admin', 'The company needs an active admin who has signed in.');

const isWorking = (place: Membership): boolean => isPresent(place) && place.active;

/** A foreman may have entered work for someone who has never signed in. */
export async function hasEntries(tx: Database, { id, companyId }: Membership): Promise<boolean> {
  return (await tx.$count(shifts, and(eq(shifts.userId, id), eq(shifts.companyId, companyId)))) > 0;
}

/** The row stays if the company's records may name the person. */
export async function closeInvitation(tx: Database, place: Membership): Promise<void> {
  if (place.leftAt === null && !(await hasEntries(tx, place))) await tx.delete(users).where(rowOf(place));
  else await tx.update(users).set({ active: false, mailFailedAt: null }).where(rowOf(place));
}

/** Nobody is left to manage the company, so nothing may still lead into it. */
async function closeCompany(tx: Database, companyId: string): Promise<void> {
  await tx
    .update(integrationKeys)
    .set({ revokedAt: sql`now()` })
    .where(and(eq(integrationKeys.companyId, companyId), isNull(integrationKeys.revokedAt)));
  await tx
    .update(users)
    .set({ active: false })
    .where(and(eq(users.companyId, companyId), IS_INVITED));
}

async function leavePresent(tx: Database, identity: Identity, places: Membership[]): Promise<void> {
  const place = places.find(isPresent);
  if (!place) return;
  if (place.active) {
    const others = await tx
      .selectDistinct({ role: users.role })
      .from(users)
      .where(and(eq(users.companyId, place.companyId), ne(users.id, place.id), IS_WORKING));
    if (others.length === 0) await closeCompany(tx, place.companyId);
    else if (!others.some(({ role }) => role === 'admin')) throw lastAdmin();
    // A 0.1.0 app on another device would otherwise send its queue to the person's next company.
    await endTokens(tx, identity.authId, identity.sessionId);
  }
  await tx
    .update(users)
    .set({ active: false, leftAt: toInstant(Date.now()), trackingConsent: false })
    .where(rowOf(place));
}

async function ownNameOf(tx: Database, { authId, email }: Identity): Promise<string> {
  const { name } = onlyRow(await tx.select().from(authUsers).where(eq(authUsers.id, authId)));
  return name || nameFromEmail(email);
}

async function join(
  tx: Database,
  identity: Identity,
  places: Membership[],
  place: Membership,
): Promise<void> {
  await leavePresent(tx, identity, places);
  const isUnnamed = place.displayName === nameFromEmail(place.email);
  const displayName = isUnnamed ? await ownNameOf(tx, identity) : place.displayName;
  await tx
    .update(users)
    .set({ authId: identity.authId, displayName, leftAt: null, mailFailedAt: null })
    .where(rowOf(place));
}

async function refuseAfterFirstCompany(tx: Database): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended('first company', 0))`);
  if ((await tx.$count(companies)) === 0) return;
  throw new ApiError(403, {
    code: 'forbidden',
    reason: 'new_companies_off',
    message: 'This server takes no new companies. Ask for an invitation.',
  });
}

/** What people do about their own place: found, join, decline and leave. */
@Injectable()
export class MembershipsService {
  constructor(
    @Inject(DATABASE) private readonly db: Database,
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(AccountsService) private readonly accounts: AccountsService,
  ) {}

  /** The person's profile. Someone with no company joins a lone invitation first. */
  async welcome(identity: Identity): Promise<Profile> {
    const profile = await this.accounts.profileOf(identity);
    if (profile.company || profile.invitations.length !== 1) return profile;
    const justJoined = await this.locked(identity, async (tx, places) => {
      const [lone, another] = places.filter(isInvited);
      if (!lone || another || places.some(isWorking)) return false;
      await join(tx, identity, places, lone);
      return true;
    });
    return { ...(await this.accounts.profileOf(identity)), ...(justJoined && { justJoined }) };
  }

  found(identity: Identity, details: NewCompany): Promise<void> {
    return this.locked(identity, async (tx, places) => {
      if (places.some(isWorking)) throw conflict('already_in_company', 'You already belong to a company.');
      if (this.settings.NEW_COMPANIES === 'off') await refuseAfterFirstCompany(tx);
      await leavePresent(tx, identity, places);
      const { authId, email } = identity;
      const { id: companyId } = onlyRow(await tx.insert(companies).values(details).returning());
      const displayName = await ownNameOf(tx, identity);
      await tx
        .insert(users)
        .values({ id: userIdOf(email), companyId, authId, email, displayName, role: 'admin' });
    });
  }

  accept(identity: Identity, invitationId: string): Promise<void> {
    return this.locked(identity, async (tx, places) => {
      const place = places.find((each) => invitationIdOf(each) === invitationId);
      // The answer to an earlier call may have been lost.
      if (place && isWorking(place)) return;
      if (!place || !isInvited(place)) throw notFound('invitation');
      await join(tx, identity, places, place);
    });
  }

  decline(identity: Identity, invitationId: string): Promise<void> {
    return this.locked(identity, async (tx, places) => {
      const place = places.filter(isInvited).find((each) => invitationIdOf(each) === invitationId);
      if (!place) throw notFound('invitation');
      await closeInvitation(tx, place);
    });
  }

  leave(identity: Identity, companyId: string): Promise<void> {
    return this.locked(identity, (tx, places) =>
      leavePresent(
        tx,
        identity,
        places.filter((place) => place.companyId === companyId && isWorking(place)),
      ),
    );
  }

  private locked<T>(
    identity: Identity,
    work: (tx: Database, places: Membership[]) => Promise<T>,
  ): Promise<T> {
    const companiesOf = (places: Membership[]): string[] => places.map(({ companyId }) => companyId);
    return withPersonLock(this.db, userIdOf(identity.email), companiesOf, work);
  }
}
