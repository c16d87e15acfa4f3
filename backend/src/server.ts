import { LIMITS, PATHS } from '@hanken/contract';
import type { INestApplication, Type } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import helmet from 'helmet';
import { AppModule } from './app.module';
import { installLogging } from './common/logging';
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
  installLogging(app, config.get('LOG_LEVEL', { infer: true }));
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions());
  // Helmet's other headers concern web pages, and there is one. It must also work without HTTPS.
  const directives = { upgradeInsecureRequests: null };
  app.use(PATHS.accountDeletionPage, helmet({ contentSecurityPolicy: { directives } }));
  app.useBodyParser('json', { limit: LIMITS.bodyBytes });
  app.useBodyParser('urlencoded', { limit: LIMITS.bodyBytes, extended: false });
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
  return app;
}
