import { PATHS } from '@hanken/contract';
import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { Response } from 'express';
import { Access } from '../auth/access.decorator';
import { CatalogService } from './catalog.service';
import { CatalogDto, CatalogQueryDto } from './dto/catalog.dto';

@Controller()
export class CatalogController {
  constructor(private readonly catalog: CatalogService) {}

  @Get(PATHS.catalog)
  @Access('public')
  @ApiOperation({ summary: 'The whole catalog if it is newer than `since`, or else empty lists' })
  @ApiOkResponse({ type: CatalogDto })
  async download(@Query() { since }: CatalogQueryDto, @Res() response: Response): Promise<void> {
    (await this.catalog.answer(since)).send(response);
  }
}
