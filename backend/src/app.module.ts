import { LIMITS } from '@hanken/contract';
import { Module, RequestMethod, type MiddlewareConsumer, type NestModule } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { json, urlencoded } from 'express';
import { AccountModule } from './account/account.module';
import { AuthModule } from './auth/auth.module';
import { CatalogModule } from './catalog/catalog.module';
import { ApiErrorFilter } from './common/api-error.filter';
import { ConnectionsService } from './common/connections.service';
import { loggingModule } from './common/logging';
import { ValidationPipe } from './common/validation.pipe';
import { HealthModule } from './health/health.module';
import { OpenApiModule } from './openapi/openapi.module';
import { PhotosModule } from './photos/photos.module';
import { PrismaModule } from './prisma/prisma.module';
import { ReportsModule } from './reports/reports.module';
import { SweepModule } from './sweep/sweep.module';

@Module({
  imports: [
    loggingModule(),
    PrismaModule,
    HealthModule,
    CatalogModule,
    PhotosModule,
    ReportsModule,
    AuthModule,
    AccountModule,
    OpenApiModule,
    SweepModule,
  ],
  providers: [
    ConnectionsService,
    { provide: APP_PIPE, useClass: ValidationPipe },
    { provide: APP_FILTER, useClass: ApiErrorFilter },
  ],
})
export class AppModule implements NestModule {
  /** Here the parsers come after the logger, so a body that they refuse is logged too. */
  configure(consumer: MiddlewareConsumer): void {
    const options = { limit: LIMITS.bodyBytes };
    consumer
      .apply(json(options), urlencoded(options))
      .forRoutes({ path: '{*path}', method: RequestMethod.POST });
  }
}
