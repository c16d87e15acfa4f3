import { Controller, Get } from '@nestjs/common';
import { ApiOperation, type OpenAPIObject } from '@nestjs/swagger';
import { Access } from '../auth/access.decorator';
import { OpenApiService } from './openapi.service';

/** Swagger's own route would stand outside the access guard. */
@Controller()
export class OpenApiController {
  constructor(private readonly openApi: OpenApiService) {}

  @Get('openapi.json')
  @Access('public')
  @ApiOperation({ summary: 'This document' })
  download(): OpenAPIObject | undefined {
    return this.openApi.document;
  }
}
