import { TEXT_LIMITS, type Account } from '@earthworks/shared';
import { Inject, Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { DATABASE, onlyRow, type Database } from '../db/database';
import { companies, users } from '../db/schema';
import { ApiError } from '../http/api-error';
import type { Identity } from './sessions';
import { userIdOf } from './user-id';

const { id, name, timeZone, defaultUnit, trackingPolicy, editWindowDays, createdAt } = companies;
export const COMPANY_FIELDS = { id, name, timeZone, defaultUnit, trackingPolicy, editWindowDays, createdAt };

export const nameFromEmail = (email: string): string =>
  email.slice(0, email.indexOf('@')).slice(0, TEXT_LIMITS.displayName);

@Injectable()
export class AccountsService {
  private readonly byId: { execute(values: { id: string }): Promise<Account[]> };

  constructor(@Inject(DATABASE) private readonly db: Database) {
    this.byId = db
      .select({ user: users, company: COMPANY_FIELDS })
      .from(users)
      .leftJoin(companies, eq(companies.id, users.companyId))
      .where(eq(users.id, sql.placeholder('id')))
      .prepare('account_by_id');
  }

  /** The account behind a sign-in. The first request after an invitation takes it up. */
  async admit({ id: authId, email }: Identity): Promise<Account> {
    const id = userIdOf(email);
    const [account] = await this.byId.execute({ id });
    if (account && !account.user.active) {
      throw new ApiError(403, { code: 'user_deactivated', message: 'This account has been deactivated.' });
    }
    if (account?.user.authId === authId) return account;

    await this.db
      .insert(users)
      .values({ id, email, authId, displayName: nameFromEmail(email) })
      .onConflictDoUpdate({ target: users.id, set: { authId } });
    return onlyRow(await this.byId.execute({ id }));
  }
}
