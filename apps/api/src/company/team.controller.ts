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
import { RateLimiter } from '../auth/rate-limiter';
import { Input, PathId, Route } from '../http/route';
import { Mailer } from '../mail/mailer';
import { TeamService } from './team.service';

@Controller()
export class TeamController {
  constructor(
    @Inject(TeamService) private readonly team: TeamService,
    @Inject(RateLimiter) private readonly limiter: RateLimiter,
    @Inject(Mailer) private readonly mailer: Mailer,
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
    @Caller() { company }: Member,
    @Input() invitation: Invitation,
    @Req() { ip, protocol, host }: FastifyRequest,
  ): Promise<{ user: User }> {
    await this.limiter.spend('mailsPerClient', ip);
    const user = await this.team.invite(company.id, invitation);
    this.mailer.sendInvitation(user.email, { companyName: company.name, serverUrl: `${protocol}://${host}` });
    return { user };
  }

  @Route('PATCH /team/:id', {
    summary: 'Change a person’s role or name, or deactivate or reactivate them',
    access: 'admin',
    input: memberPatchSchema,
    reply: userReplySchema,
  })
  async changeMember(
    @Caller() { company }: Member,
    @PathId() id: string,
    @Input() patch: MemberPatch,
  ): Promise<{ user: User }> {
    return { user: await this.team.change(company.id, id, patch) };
  }

  @Route('DELETE /team/:id', { summary: 'Withdraw an invitation', access: 'admin' })
  withdrawInvitation(@Caller() { company }: Member, @PathId() id: string): Promise<void> {
    return this.team.withdraw(company.id, id);
  }
}
