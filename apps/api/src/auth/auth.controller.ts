import { codeRequestSchema, signInSchema, verifyRequestSchema, type SignIn } from '@earthworks/shared';
import { Controller, Inject, Ip, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { ApiError } from '../http/api-error';
import { Input, Route } from '../http/route';
import { Mailer } from '../mail/mailer';
import { AccountsService } from './accounts.service';
import { bearerOf } from './caller';
import { RateLimiter } from './rate-limiter';
import { SESSIONS, type Sessions } from './sessions';

@Controller()
export class AuthController {
  constructor(
    @Inject(SESSIONS) private readonly sessions: Sessions,
    @Inject(AccountsService) private readonly accounts: AccountsService,
    @Inject(RateLimiter) private readonly limiter: RateLimiter,
    @Inject(Mailer) private readonly mailer: Mailer,
  ) {}

  @Route('POST /auth/code', { summary: 'Send a sign-in code', access: 'anyone', input: codeRequestSchema })
  async sendCode(@Input() { email }: z.output<typeof codeRequestSchema>, @Ip() ip: string): Promise<void> {
    await this.limiter.spend('mailsPerClient', ip);
    await this.limiter.spend('codesPerAddress', email);
    await this.mailer.sendCode(email, await this.sessions.issueCode(email));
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
    await this.limiter.spend('triesPerClient', ip);
    const session = await this.sessions.open(email, code);
    if (!session) {
      throw new ApiError(401, {
        code: 'invalid_code',
        field: 'code',
        message: 'The code is wrong or has expired. Check it, or ask for a new one.',
      });
    }
    return { token: session.token, ...(await this.accounts.admit(session.identity)) };
  }

  @Route('POST /auth/sign-out', { summary: 'End the token', access: 'token' })
  signOut(@Req() request: FastifyRequest): Promise<void> {
    return this.sessions.close(bearerOf(request));
  }
}
