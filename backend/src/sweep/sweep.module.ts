import { Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { MediaModule } from '../media/media.module';
import { SweepService } from './sweep.service';

@Module({ imports: [ScheduleModule.forRoot(), MediaModule], providers: [SweepService] })
export class SweepModule {}
