import { Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { ModerationModule } from '../moderation/moderation.module';
import { ModerationService } from '../moderation/moderation.service';
import { isDatabaseOutage } from '../prisma/outage';
import { PrismaModule } from '../prisma/prisma.module';
import { PublishingModule } from '../publishing/publishing.module';
import { PublishingService } from '../publishing/publishing.service';
import { storageSettingsSchema, type Environment } from '../settings/settings';
import { settingsModule } from '../settings/settings.module';

@Module({ imports: [PrismaModule, ModerationModule, PublishingModule] })
class MaintenanceModule {}

export interface Maintenance {
  moderation: ModerationService;
  publishing: PublishingService;
}

/** Does a maintainer's work on the database, with no server running and none of its secrets. */
export async function maintain<T>(
  work: (services: Maintenance) => Promise<T>,
  environment?: Environment,
): Promise<T> {
  const context = await NestFactory.createApplicationContext(
    { module: MaintenanceModule, imports: [settingsModule(storageSettingsSchema, environment)] },
    { logger: false, abortOnError: false },
  );
  try {
    return await work({
      moderation: context.get(ModerationService),
      publishing: context.get(PublishingService),
    });
  } catch (cause) {
    const advice = 'Check that DATABASE_URL answers, and that `npm run migrate` has been run.';
    throw isDatabaseOutage(cause)
      ? new Error(`${(cause as Error).message.trim().split('\n').pop()}\n${advice}`, { cause })
      : cause;
  } finally {
    await context.close();
  }
}
