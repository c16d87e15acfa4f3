import { Module } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { AccountModule } from './account/account.module';
import { AuthModule } from './auth/auth.module';
import { CatalogModule } from './catalog/catalog.module';
import { ApiErrorFilter } from './common/api-error.filter';
import { ConnectionsService } from './common/connections.service';
import { ValidationPipe } from './common/validation.pipe';
import { HealthModule } from './health/health.module';
import { OpenApiModule } from './openapi/openapi.module';
import { PhotosModule } from './photos/photos.module';
import { PrismaModule } from './prisma/prisma.module';
import { ReportsModule } from './reports/reports.module';
import { SweepModule } from './sweep/sweep.module';

@Module({
  imports: [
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
export class AppModule {}
