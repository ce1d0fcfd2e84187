import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { DATABASE } from '../db/database';
import { LOG } from '../log';
import { MailModule } from '../mail/mail.module';
import { SETTINGS } from '../settings';
import { AccessGuard } from './access.guard';
import { AccountsService } from './accounts.service';
import { AuthController } from './auth.controller';
import { MembershipsService } from './memberships.service';
import { ProfileController } from './profile.controller';
import { createSessions, SESSIONS } from './sessions';
import { SignInCodes } from './sign-in-codes';
import { loadSigningSecret, SIGNING_SECRET } from './signing-secret';

@Module({
  imports: [MailModule],
  controllers: [AuthController, ProfileController],
  providers: [
    AccountsService,
    MembershipsService,
    SignInCodes,
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: SIGNING_SECRET, inject: [SETTINGS], useFactory: loadSigningSecret },
    { provide: SESSIONS, inject: [DATABASE, SIGNING_SECRET, LOG], useFactory: createSessions },
  ],
})
export class AuthModule {}
