import path from 'node:path';
import type { DynamicModule } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import type { z } from 'zod';
import { parseSettings, PROJECT_ROOT, type Environment } from './settings';

/** Reads the environment handed in, or else the process's and the root `.env`. */
export function settingsModule(
  schema: z.ZodObject,
  environment?: Environment,
): Promise<DynamicModule> {
  return ConfigModule.forRoot({
    isGlobal: true,
    envFilePath: path.join(PROJECT_ROOT, '.env'),
    ignoreEnvFile: environment !== undefined,
    skipProcessEnv: true,
    load: [() => parseSettings(schema, environment ?? process.env)],
  });
}
