import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { MediaModule } from '../media/media.module';
import { QuotaModule } from '../quota/quota.module';
import { DailyService } from './daily.service';
import { PhotosController } from './photos.controller';
import { PhotosService } from './photos.service';
import { UploadsService } from './uploads.service';

@Module({
  imports: [CatalogModule, MediaModule, QuotaModule],
  controllers: [PhotosController],
  providers: [DailyService, PhotosService, UploadsService],
  exports: [DailyService, PhotosService],
})
export class PhotosModule {}
