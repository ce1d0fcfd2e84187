import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER } from '@nestjs/core';
import { AuthModule } from './auth/auth.module';
import { CompanyModule } from './company/company.module';
import { DATABASE, type Database } from './db/database';
import { ErrorFilter } from './http/error-filter';
import { IntegrationModule } from './integration/integration.module';
import { LOG, type Log } from './log';
import { MetaModule } from './meta/meta.module';
import { PointsModule } from './points/points.module';
import { ReportsModule } from './reports/reports.module';
import { SETTINGS, type Settings } from './settings';
import { SyncModule } from './sync/sync.module';

@Module({
  imports: [
    AuthModule,
    CompanyModule,
    SyncModule,
    ReportsModule,
    PointsModule,
    IntegrationModule,
    MetaModule,
  ],
  providers: [{ provide: APP_FILTER, useClass: ErrorFilter }],
})
export class AppModule {
  static using(settings: Settings, db: Database, log: Log): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      { provide: DATABASE, useValue: db },
      { provide: LOG, useValue: log },
    ];
    return { module: AppModule, global: true, providers, exports: providers };
  }
}
