import { toInstant, without, type Invitation, type MemberPatch, type User } from '@earthworks/shared';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { closeInvitation, hasEntries, lastAdmin } from '../auth/memberships.service';
import { refund, spend, type Hit } from '../auth/rate-limiter';
import { endTokens } from '../auth/sessions';
import {
  IS_INVITED,
  IS_WORKING,
  isInvited,
  isPresent,
  nameFromEmail,
  rowOf,
  withPersonLock,
  type Membership,
} from '../auth/standing';
import { userIdOf } from '../auth/user-id';
import { DATABASE, onlyRow, type Database } from '../db/database';
import { users } from '../db/schema';
import { conflict, notFound } from '../http/api-error';
import { Mailer } from '../mail/mailer';
import type { InvitationFacts } from '../mail/messages';

/** The company that acts, and what its invitations say. */
export interface Inviter extends InvitationFacts {
  companyId: string;
  ip: string;
}

interface Outcome {
  place: Membership;
  /** Set when an invitation is to be mailed. */
  spent?: Hit[];
}

const INVITED = { authId: null, active: true, trackingConsent: false };

function asUser({ leftAt, mailFailedAt, lastSyncAt, ...user }: Membership): User {
  return { ...user, ...(without(null, { leftAt, mailFailedAt, lastSyncAt }) as Partial<User>) };
}

const alreadyJoined = (): Error =>
  conflict('already_joined', 'This person has signed in or has entries. Deactivate them instead.');

async function countInvitation(tx: Database, { companyId, ip }: Inviter, email: string): Promise<Hit[]> {
  await spend(tx, { mailsPerClient: ip });
  return spend(tx, { invitationsPerAddressAndCompany: `${email} ${companyId}` });
}

async function update(tx: Database, place: Membership, changes: Partial<Membership>): Promise<Membership> {
  return onlyRow(await tx.update(users).set(changes).where(rowOf(place)).returning());
}

@Injectable()
export class TeamService {
  constructor(
    @Inject(DATABASE) private readonly db: Database,
    @Inject(Mailer) private readonly mailer: Mailer,
  ) {}

  async list(companyId: string): Promise<User[]> {
    const team = await this.db
      .select()
      .from(users)
      .where(eq(users.companyId, companyId))
      .orderBy(users.email);
    return team.map(asUser).sort((a, b) => a.displayName.localeCompare(b.displayName));
  }

  /** The answer is the same whether or not the person has an account or works elsewhere. */
  async invite(inviter: Inviter, { email, role, displayName }: Invitation): Promise<User> {
    const { companyId } = inviter;
    const id = userIdOf(email);
    const outcome = await this.withPlace(companyId, id, async (tx, known) => {
      if (known && (isPresent(known) || isInvited(known))) {
        throw conflict('email_taken', 'This address is already on the team.', 'email');
      }
      const invitation = { ...INVITED, role, ...(displayName && { displayName }) };
      const stored = await tx
        .insert(users)
        .values({ id, companyId, email, displayName: nameFromEmail(email), ...invitation })
        .onConflictDoUpdate({ target: [users.id, users.companyId], set: invitation })
        .returning();
      return { place: onlyRow(stored), spent: await countInvitation(tx, inviter, email) };
    });
    return this.finish(inviter, outcome);
  }

  async inviteAgain(inviter: Inviter, id: string): Promise<User> {
    const outcome = await this.withMember(inviter.companyId, id, async (tx, place) => {
      if (isPresent(place)) throw conflict('already_joined', 'This person has already joined.');
      return {
        place: await update(tx, place, INVITED),
        spent: await countInvitation(tx, inviter, place.email),
      };
    });
    return this.finish(inviter, outcome);
  }

  async change(inviter: Inviter, id: string, patch: MemberPatch): Promise<User> {
    const { companyId } = inviter;
    const outcome = await this.withMember(companyId, id, async (tx, before): Promise<Outcome> => {
      if (Object.keys(patch).length === 0) return { place: before };
      if (patch.active && !before.active && !isPresent(before)) {
        // They may work elsewhere by now, so coming back is their choice.
        const place = await update(tx, before, { ...patch, ...INVITED });
        return { place, spent: await countInvitation(tx, inviter, place.email) };
      }
      const place = await update(tx, before, patch);
      const isAdmin = and(eq(users.companyId, companyId), eq(users.role, 'admin'), IS_WORKING);
      if ((await tx.$count(users, isAdmin)) === 0) throw lastAdmin();
      // At reactivation too, for a token that was issued in the moment of deactivation.
      if (isPresent(place) && before.active !== place.active) await endTokens(tx, place.authId);
      return { place };
    });
    return this.finish(inviter, outcome);
  }

  /** The tokens of someone who does not work here are not this company's to end. */
  signOut(companyId: string, id: string): Promise<void> {
    return this.withMember(companyId, id, async (tx, place) => {
      if (isPresent(place) && place.active) await endTokens(tx, place.authId);
    });
  }

  withdraw(companyId: string, id: string): Promise<void> {
    return this.withMember(companyId, id, async (tx, place) => {
      const isNew = place.leftAt === null;
      if (place.authId !== null || (isNew && (await hasEntries(tx, place)))) throw alreadyJoined();
      await closeInvitation(tx, place);
    });
  }

  /** Mails outside the transaction, which would hold up the company's phones. The invitation stands either way. */
  private async finish(inviter: Inviter, { place, spent }: Outcome): Promise<User> {
    if (!spent) return asUser(place);
    const isSent = await this.mailer.sendInvitation(place.email, inviter);
    if (!isSent) await refund(this.db, spent);
    const mailFailedAt = isSent ? null : toInstant(Date.now());
    if (mailFailedAt !== place.mailFailedAt) {
      await this.db
        .update(users)
        .set({ mailFailedAt })
        .where(and(rowOf(place), IS_INVITED));
    }
    return asUser({ ...place, mailFailedAt });
  }

  private withPlace<T>(
    companyId: string,
    id: string,
    work: (tx: Database, place: Membership | undefined) => Promise<T>,
  ): Promise<T> {
    const isHere = (place: Membership): boolean => place.companyId === companyId;
    return withPersonLock(
      this.db,
      id,
      () => [companyId],
      (tx, places) => work(tx, places.find(isHere)),
    );
  }

  private withMember<T>(
    companyId: string,
    id: string,
    work: (tx: Database, place: Membership) => Promise<T>,
  ): Promise<T> {
    return this.withPlace(companyId, id, (tx, place) => {
      if (!place) throw notFound('person');
      return work(tx, place);
    });
  }
}
