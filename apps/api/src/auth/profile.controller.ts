import { accountSchema, profilePatchSchema, type Account, type ProfilePatch } from '@earthworks/shared';
import { Controller, Inject } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { DATABASE, onlyRow, type Database } from '../db/database';
import { users } from '../db/schema';
import { Input, Route } from '../http/route';
import { Caller } from './caller';

@Controller()
export class ProfileController {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

  @Route('GET /me', { summary: 'The caller and their company', access: 'user', reply: accountSchema })
  readProfile(@Caller() account: Account): Account {
    return account;
  }

  @Route('PATCH /me', {
    summary: 'Change the caller’s name or tracking consent',
    access: 'user',
    input: profilePatchSchema,
    reply: accountSchema,
  })
  async changeProfile(@Caller() account: Account, @Input() patch: ProfilePatch): Promise<Account> {
    if (Object.keys(patch).length === 0) return account;
    const changed = await this.db.update(users).set(patch).where(eq(users.id, account.user.id)).returning();
    return { ...account, user: onlyRow(changed) };
  }
}
