import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module';
import { CompanyController } from './company.controller';
import { TeamController } from './team.controller';
import { TeamService } from './team.service';

@Module({
  imports: [MailModule],
  controllers: [CompanyController, TeamController],
  providers: [TeamService],
})
export class CompanyModule {}
