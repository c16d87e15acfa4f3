import { PATHS } from '@hanken/contract';
import { Body, Controller, HttpCode, Param, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Access, SignedIn } from '../auth/access.decorator';
import type { Bearer } from '../auth/auth.service';
import { Caller, type CallerInfo } from '../common/caller.decorator';
import { KEY_PATTERN, KeyParamsDto } from '../photos/dto/key-params.dto';
import { ReportRequestDto } from './dto/report.dto';
import { ReportsService } from './reports.service';

@Controller()
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Post(PATHS.reports(KEY_PATTERN))
  @Access('optional')
  @HttpCode(204)
  @ApiOperation({ summary: 'Report a photo to the moderators' })
  report(
    @Param() { key }: KeyParamsDto,
    @Body() { reason }: ReportRequestDto,
    @Caller() { client }: CallerInfo,
    @SignedIn() bearer?: Bearer,
  ): Promise<void> {
    return this.reports.file(key, reason, client, bearer?.account);
  }
}
