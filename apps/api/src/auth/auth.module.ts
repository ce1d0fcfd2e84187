import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { DATABASE, type Database } from '../db/database';
import { IntegrationModule } from '../integration/integration.module';
import { LOG, type Log } from '../log';
import { MailModule } from '../mail/mail.module';
import { SETTINGS, type Settings } from '../settings';
import { AccessGuard } from './access.guard';
import { AccountsService } from './accounts.service';
import { AuthController } from './auth.controller';
import { ProfileController } from './profile.controller';
import { RateLimiter } from './rate-limiter';
import { createSessions, SESSIONS, type Sessions } from './sessions';
import { loadSigningSecret } from './signing-secret';

@Module({
  imports: [MailModule, IntegrationModule],
  controllers: [AuthController, ProfileController],
  providers: [
    AccountsService,
    RateLimiter,
    { provide: APP_GUARD, useClass: AccessGuard },
    {
      provide: SESSIONS,
      inject: [DATABASE, SETTINGS, LOG],
      useFactory: async (db: Database, settings: Settings, log: Log): Promise<Sessions> =>
        createSessions(db, await loadSigningSecret(settings), log),
    },
  ],
  exports: [RateLimiter],
})
export class AuthModule {}
