import {
  companyPatchSchema,
  companyReplySchema,
  policiesBefore,
  toInstant,
  type Company,
  type CompanyPatch,
} from '@earthworks/shared';
import { Controller, Inject } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { COMPANY_FIELDS } from '../auth/accounts.service';
import { Caller, type Member } from '../auth/caller';
import { withCompanyLock } from '../db/company-lock';
import { DATABASE, onlyRow, type Database } from '../db/database';
import { companies } from '../db/schema';
import { Input, Route } from '../http/route';

@Controller()
export class CompanyController {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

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
    const changed = await withCompanyLock(this.db, { companyId: company.id }, (tx, locked) => {
      const now = toInstant(Date.now());
      const earlierPolicies = policiesBefore(patch.trackingPolicy, { ...company, ...locked }, now);
      return tx
        .update(companies)
        .set({ ...patch, earlierPolicies })
        .where(eq(companies.id, company.id))
        .returning(COMPANY_FIELDS);
    });
    return { company: onlyRow(changed) };
  }
}
