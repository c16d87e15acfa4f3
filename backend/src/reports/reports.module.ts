import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module';
import { QuotaModule } from '../quota/quota.module';
import { ReportsController } from './reports.controller';
import { ReportsService } from './reports.service';

@Module({
  imports: [PhotosModule, QuotaModule],
  controllers: [ReportsController],
  providers: [ReportsService],
})
export class ReportsModule {}
