import type { INestApplication, Type } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { AppModule } from './app.module';
import { OpenApiService } from './openapi/openapi.service';
import { settingsSchema, type Environment, type Settings } from './settings/settings';
import { settingsModule } from './settings/settings.module';

export async function startServer(
  environment?: Environment,
  module: Type = AppModule,
): Promise<INestApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    { module, imports: [settingsModule(settingsSchema, environment)] },
    { logger: false, abortOnError: false, bodyParser: false },
  );
  const config = app.get<ConfigService<Settings, true>>(ConfigService);

  app.set('trust proxy', config.get('TRUSTED_PROXIES', { infer: true }));
  // HTTPS is the reverse proxy's job, and the deletion page must also work without one.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.get(OpenApiService).describe(app);

  try {
    await app.listen(
      config.get('BACKEND_PORT', { infer: true }),
      config.get('BACKEND_HOST', { infer: true }),
    );
  } catch (error) {
    await app.close();
    throw error;
  }
  app.useLogger(app.get(Logger));
  return app;
}
