import { errorSchema } from '@hanken/contract';
import { Injectable, type INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { cleanupOpenApiDoc, createZodDto } from 'nestjs-zod';

class ErrorDto extends createZodDto(errorSchema) {}

@Injectable()
export class OpenApiService {
  document?: OpenAPIObject;

  describe(app: INestApplication): void {
    const outline = new DocumentBuilder()
      .setOpenAPIVersion('3.1.0')
      .setTitle('Hanken API')
      .setDescription('Accounts, community photos and the park catalog.')
      .setVersion('1')
      .addBearerAuth()
      .addGlobalResponse({ status: 'default', description: 'A failure', type: ErrorDto })
      .build();
    this.document = cleanupOpenApiDoc(SwaggerModule.createDocument(app, outline));
  }
}
