import {
  invitationSchema,
  memberPatchSchema,
  teamSchema,
  userReplySchema,
  type Invitation,
  type MemberPatch,
  type User,
} from '@earthworks/shared';
import { Controller, Inject, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { Caller, type Member } from '../auth/caller';
import { publicUrlOf } from '../http/public-url';
import { Input, PathId, Route } from '../http/route';
import { SETTINGS, type Settings } from '../settings';
import { TeamService, type Inviter } from './team.service';

@Controller()
export class TeamController {
  constructor(
    @Inject(TeamService) private readonly team: TeamService,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  @Route('GET /team', { summary: 'Everyone in the company', access: 'foreman', reply: teamSchema })
  async listTeam(@Caller() { company }: Member): Promise<{ users: User[] }> {
    return { users: await this.team.list(company.id) };
  }

  @Route('POST /team', {
    summary: 'Invite a person',
    access: 'admin',
    input: invitationSchema,
    reply: userReplySchema,
  })
  async invite(
    @Caller() admin: Member,
    @Input() invitation: Invitation,
    @Req() request: FastifyRequest,
  ): Promise<{ user: User }> {
    return { user: await this.team.invite(this.inviterOf(admin, request), invitation) };
  }

  @Route('POST /team/:id/invite', {
    summary: 'Send an invitation again',
    access: 'admin',
    reply: userReplySchema,
  })
  async inviteAgain(
    @Caller() admin: Member,
    @PathId() id: string,
    @Req() request: FastifyRequest,
  ): Promise<{ user: User }> {
    return { user: await this.team.inviteAgain(this.inviterOf(admin, request), id) };
  }

  @Route('PATCH /team/:id', {
    summary: 'Change a person’s role or name, or deactivate or reactivate them',
    access: 'admin',
    input: memberPatchSchema,
    reply: userReplySchema,
  })
  async changeMember(
    @Caller() admin: Member,
    @PathId() id: string,
    @Input() patch: MemberPatch,
    @Req() request: FastifyRequest,
  ): Promise<{ user: User }> {
    return { user: await this.team.change(this.inviterOf(admin, request), id, patch) };
  }

  @Route('POST /team/:id/sign-out', { summary: 'End all of a member’s tokens', access: 'admin' })
  signOutMember(@Caller() { company }: Member, @PathId() id: string): Promise<void> {
    return this.team.signOut(company.id, id);
  }

  @Route('DELETE /team/:id', { summary: 'Withdraw an invitation', access: 'admin' })
  withdrawInvitation(@Caller() { company }: Member, @PathId() id: string): Promise<void> {
    return this.team.withdraw(company.id, id);
  }

  private inviterOf({ company }: Member, request: FastifyRequest): Inviter {
    const serverUrl = publicUrlOf(this.settings, request);
    return { companyId: company.id, companyName: company.name, serverUrl, ip: request.ip };
  }
}
