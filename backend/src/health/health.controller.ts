import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Access } from '../auth/access.decorator';
import { MediaService } from '../media/media.service';
import { PrismaService } from '../prisma/prisma.service';

const OK = { status: 'ok' };

@Controller('health')
export class HealthController {
  constructor(
    private readonly prisma: PrismaService,
    private readonly media: MediaService,
  ) {}

  @Get()
  @Access('public')
  @ApiOperation({ summary: 'Whether the process is alive' })
  alive(): typeof OK {
    return OK;
  }

  /** Mail is left out: without it, everything but signing in still works. */
  @Get('ready')
  @Access('public')
  @ApiOperation({ summary: 'Whether the database answers and the media folder can be written' })
  async ready(): Promise<typeof OK> {
    await Promise.all([this.prisma.catalogRelease.count(), this.media.checkWritable()]);
    return OK;
  }
}
