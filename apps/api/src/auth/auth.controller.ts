import { codeRequestSchema, signInSchema, verifyRequestSchema, type SignIn } from '@earthworks/shared';
import { Controller, Inject, Ip, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { Input, Route } from '../http/route';
import { bearerOf } from './caller';
import { MembershipsService } from './memberships.service';
import { SESSIONS, type Sessions } from './sessions';
import { SignInCodes } from './sign-in-codes';

@Controller()
export class AuthController {
  constructor(
    @Inject(SESSIONS) private readonly sessions: Sessions,
    @Inject(SignInCodes) private readonly codes: SignInCodes,
    @Inject(MembershipsService) private readonly memberships: MembershipsService,
  ) {}

  @Route('POST /auth/code', { summary: 'Send a sign-in code', access: 'anyone', input: codeRequestSchema })
  sendCode(@Input() { email }: z.output<typeof codeRequestSchema>, @Ip() ip: string): Promise<void> {
    return this.codes.send(email, ip);
  }

  @Route('POST /auth/verify', {
    summary: 'Exchange a code for a token',
    access: 'anyone',
    input: verifyRequestSchema,
    reply: signInSchema,
  })
  async verifyCode(
    @Input() { email, code }: z.output<typeof verifyRequestSchema>,
    @Ip() ip: string,
  ): Promise<SignIn> {
    await this.codes.redeem(email, code, ip);
    const { token, identity } = await this.sessions.open(email);
    try {
      return { token, ...(await this.memberships.welcome(identity)) };
    } catch (error) {
      await this.sessions.close(token);
      throw error;
    }
  }

  @Route('POST /auth/sign-out', { summary: 'End the token', access: 'token' })
  signOut(@Req() request: FastifyRequest): Promise<void> {
    return this.sessions.close(bearerOf(request));
  }
}
