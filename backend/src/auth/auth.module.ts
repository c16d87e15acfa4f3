import { createSecretKey } from 'node:crypto';
import { LIMITS } from '@hanken/contract';
import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { MailModule } from '../mail/mail.module';
import { QuotaModule } from '../quota/quota.module';
import type { Settings } from '../settings/settings';
import { AccessGuard } from './access.guard';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { CodesService } from './codes.service';

@Module({
  imports: [
    JwtModule.registerAsync({
      inject: [ConfigService],
      useFactory: (config: ConfigService<Settings, true>) => ({
        secret: createSecretKey(config.get('JWT_SECRET', { infer: true }), 'utf8'),
        signOptions: { algorithm: 'HS256', expiresIn: `${LIMITS.tokenDays}d` },
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
    MailModule,
    QuotaModule,
  ],
  controllers: [AuthController],
  providers: [AuthService, CodesService, { provide: APP_GUARD, useClass: AccessGuard }],
  exports: [CodesService],
})
export class AuthModule {}
