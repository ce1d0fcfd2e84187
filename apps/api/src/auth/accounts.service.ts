import { TEXT_LIMITS, type Account } from '@earthworks/shared';
import { Inject, Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { DATABASE, onlyRow, type Database } from '../db/database';
import { companies, users } from '../db/schema';
import { ApiError } from '../http/api-error';
import type { Identity } from './sessions';

const { id, name, timeZone, defaultUnit, trackingPolicy, editWindowDays, createdAt } = companies;
export const COMPANY_FIELDS = { id, name, timeZone, defaultUnit, trackingPolicy, editWindowDays, createdAt };

export const nameFromEmail = (email: string): string =>
  email.slice(0, email.indexOf('@')).slice(0, TEXT_LIMITS.displayName);

@Injectable()
export class AccountsService {
  private readonly byEmail: { execute(values: { email: string }): Promise<Account[]> };

  constructor(@Inject(DATABASE) private readonly db: Database) {
    this.byEmail = db
      .select({ user: users, company: COMPANY_FIELDS })
      .from(users)
      .leftJoin(companies, eq(companies.id, users.companyId))
      .where(eq(users.email, sql.placeholder('email')))
      .prepare('account_by_email');
  }

  /** The account behind a sign-in. The first request after an invitation takes it up. */
  async admit({ id: authId, email }: Identity): Promise<Account> {
    const [account] = await this.byEmail.execute({ email });
    if (account && !account.user.active) {
      throw new ApiError(403, { code: 'user_deactivated', message: 'This account has been deactivated.' });
    }
    if (account?.user.authId === authId) return account;

    await this.db
      .insert(users)
      .values({ email, authId, displayName: nameFromEmail(email) })
      .onConflictDoUpdate({ target: users.email, set: { authId } });
    return onlyRow(await this.byEmail.execute({ email }));
  }
}
