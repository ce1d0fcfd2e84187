import {
  accountSchema,
  companyPatchSchema,
  companyReplySchema,
  newCompanySchema,
  type Account,
  type Company,
  type CompanyPatch,
  type NewCompany,
} from '@earthworks/shared';
import { Controller, Inject } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';
import { COMPANY_FIELDS } from '../auth/accounts.service';
import { Caller, type Member } from '../auth/caller';
import { DATABASE, onlyRow, type Database } from '../db/database';
import { companies, users } from '../db/schema';
import { conflict } from '../http/api-error';
import { Input, Route } from '../http/route';

@Controller()
export class CompanyController {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

  @Route('POST /companies', {
    summary: 'Create a company, with the caller as its admin',
    access: 'user',
    input: newCompanySchema,
    reply: accountSchema,
  })
  createCompany(@Caller() caller: Account, @Input() details: NewCompany): Promise<Account> {
    return this.db.transaction(async (tx) => {
      const company = onlyRow(await tx.insert(companies).values(details).returning(COMPANY_FIELDS));
      const [user] = await tx
        .update(users)
        .set({ companyId: company.id, role: 'admin' })
        .where(and(eq(users.id, caller.user.id), isNull(users.companyId)))
        .returning();
      if (!user) throw conflict('already_in_company', 'You already belong to a company.');
      return { user, company };
    });
  }

  @Route('PATCH /company', {
    summary: 'Change the company’s settings',
    access: 'admin',
    input: companyPatchSchema,
    reply: companyReplySchema,
  })
  async changeCompany(
    @Caller() { company }: Member,
    @Input() patch: CompanyPatch,
  ): Promise<{ company: Company }> {
    if (Object.keys(patch).length === 0) return { company };
    const changed = await this.db
      .update(companies)
      .set(patch)
      .where(eq(companies.id, company.id))
      .returning(COMPANY_FIELDS);
    return { company: onlyRow(changed) };
  }
}
