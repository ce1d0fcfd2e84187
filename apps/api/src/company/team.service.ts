import type { Invitation, MemberPatch, User } from '@earthworks/shared';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { nameFromEmail } from '../auth/accounts.service';
import { userIdOf } from '../auth/user-id';
import { withCompanyLock } from '../db/company-lock';
import { DATABASE, onlyRow, type Database } from '../db/database';
import { shifts, users } from '../db/schema';
import { conflict, notFound } from '../http/api-error';

async function lockMember(tx: Database, companyId: string, id: string): Promise<User> {
  const [user] = await tx
    .select()
    .from(users)
    .where(and(eq(users.companyId, companyId), eq(users.id, id)))
    .for('update');
  if (!user) throw notFound('person');
  return user;
}

@Injectable()
export class TeamService {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

  async list(companyId: string): Promise<User[]> {
    const team = await this.db
      .select()
      .from(users)
      .where(eq(users.companyId, companyId))
      .orderBy(users.email);
    return team.sort((a, b) => a.displayName.localeCompare(b.displayName));
  }

  /** Someone who has signed in but has no company is invited like anyone else. */
  async invite(companyId: string, { email, role, displayName }: Invitation): Promise<User> {
    const invitation = { companyId, role, authId: null, ...(displayName && { displayName }) };
    const [user] = await this.db
      .insert(users)
      .values({ id: userIdOf(email), email, displayName: nameFromEmail(email), ...invitation })
      .onConflictDoUpdate({ target: users.id, set: invitation, setWhere: isNull(users.companyId) })
      .returning();
    if (!user) throw conflict('email_taken', 'This address already belongs to a company.', 'email');
    return user;
  }

  change(companyId: string, id: string, patch: MemberPatch): Promise<User> {
    return withCompanyLock(this.db, { companyId }, async (tx) => {
      const user = await lockMember(tx, companyId, id);
      if (Object.keys(patch).length === 0) return user;
      const changed = await tx.update(users).set(patch).where(eq(users.id, id)).returning();
      const admins = await tx.$count(
        users,
        and(
          eq(users.companyId, companyId),
          eq(users.role, 'admin'),
          eq(users.active, true),
          isNotNull(users.authId),
        ),
      );
      if (admins === 0) throw conflict('last_admin', 'The company needs an active admin who has signed in.');
      return onlyRow(changed);
    });
  }

  withdraw(companyId: string, id: string): Promise<void> {
    return withCompanyLock(this.db, { companyId }, async (tx) => {
      const { authId } = await lockMember(tx, companyId, id);
      // A foreman may have entered work for someone who has never signed in.
      if (authId !== null || (await tx.$count(shifts, eq(shifts.userId, id))) > 0) {
        throw conflict(
          'already_joined',
          'This person has signed in or has entries. Deactivate them instead.',
        );
      }
      await tx.delete(users).where(eq(users.id, id));
    });
  }
}
