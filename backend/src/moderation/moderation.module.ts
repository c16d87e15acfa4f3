import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { ModerationService } from './moderation.service';

@Module({ imports: [MediaModule], providers: [ModerationService] })
export class ModerationModule {}
