import { Module } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { HealthController } from './health.controller';
import { OpenApiController } from './openapi.controller';

@Module({ imports: [DiscoveryModule], controllers: [HealthController, OpenApiController] })
export class MetaModule {}
