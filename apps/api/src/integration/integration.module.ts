import { Module } from '@nestjs/common';
import { FeedsController } from './feeds.controller';
import { KeysController } from './keys.controller';
import { KeysService } from './keys.service';

@Module({ controllers: [KeysController, FeedsController], providers: [KeysService], exports: [KeysService] })
export class IntegrationModule {}
