import {
  newCompanySchema,
  profilePatchSchema,
  profileSchema,
  type NewCompany,
  type Profile,
  type ProfilePatch,
} from '@earthworks/shared';
import { Controller, Inject } from '@nestjs/common';
import { Input, PathId, Route } from '../http/route';
import { AccountsService } from './accounts.service';
import { Caller, SignedIn, type Member } from './caller';
import { MembershipsService } from './memberships.service';
import type { Identity } from './sessions';

@Controller()
export class ProfileController {
  constructor(
    @Inject(AccountsService) private readonly accounts: AccountsService,
    @Inject(MembershipsService) private readonly memberships: MembershipsService,
  ) {}

  @Route('GET /me', {
    summary: 'The caller, their company and their invitations. With no company, joins a lone invitation',
    access: 'user',
    reply: profileSchema,
  })
  readProfile(@SignedIn() identity: Identity): Promise<Profile> {
    return this.memberships.welcome(identity);
  }

  @Route('PATCH /me', {
    summary: 'Change the caller’s name or tracking consent',
    access: 'user',
    input: profilePatchSchema,
    reply: profileSchema,
  })
  async changeProfile(@SignedIn() identity: Identity, @Input() patch: ProfilePatch): Promise<Profile> {
    await this.accounts.change(identity, patch);
    return this.accounts.profileOf(identity);
  }

  @Route('POST /companies', {
    summary: 'Create a company, with the caller as its admin',
    access: 'user',
    input: newCompanySchema,
    reply: profileSchema,
  })
  async createCompany(@SignedIn() identity: Identity, @Input() details: NewCompany): Promise<Profile> {
    await this.memberships.found(identity, details);
    return this.accounts.profileOf(identity);
  }

  @Route('POST /invitations/:id/accept', {
    summary: 'Join the company that sent an invitation, leaving the present one',
    access: 'user',
    reply: profileSchema,
  })
  async acceptInvitation(@SignedIn() identity: Identity, @PathId() id: string): Promise<Profile> {
    await this.memberships.accept(identity, id);
    return this.accounts.profileOf(identity);
  }

  @Route('DELETE /invitations/:id', { summary: 'Decline an invitation', access: 'user' })
  declineInvitation(@SignedIn() identity: Identity, @PathId() id: string): Promise<void> {
    return this.memberships.decline(identity, id);
  }

  @Route('POST /me/leave', { summary: 'Leave the company', access: 'worker', reply: profileSchema })
  async leaveCompany(@SignedIn() identity: Identity, @Caller() { company }: Member): Promise<Profile> {
    await this.memberships.leave(identity, company.id);
    return this.accounts.profileOf(identity);
  }
}
