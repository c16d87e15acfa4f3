import { randomUUID } from 'node:crypto';
import type { Uploaded, UploadRequest } from '@hanken/contract';
import { Injectable } from '@nestjs/common';
import { holdGoodStanding } from '../auth/standing';
import { CatalogService } from '../catalog/catalog.service';
import { ApiError } from '../common/api-error';
import { MediaService } from '../media/media.service';
import { PrismaService, type Account, type Prisma } from '../prisma/prisma.service';
import { QuotaService } from '../quota/quota.service';
import { DailyService } from './daily.service';
import { checkTakenOn, eligibleFrom } from './eligibility';
import { keyOf } from './photo-key';
import { reEncode } from './re-encode';

interface Upload extends UploadRequest {
  bytes: Buffer;
  account: Account;
  client: string;
}

type NewPhoto = Omit<Prisma.PhotoCreateManyInput, 'accountId' | 'lot'>;

@Injectable()
export class UploadsService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly catalog: CatalogService,
    private readonly media: MediaService,
    private readonly quotas: QuotaService,
    private readonly daily: DailyService,
  ) {}

  /** Answers only once the files are on the disk and the row is committed. */
  async accept({ id, parkId, takenOn, bytes, account, client }: Upload): Promise<Uploaded> {
    const key = keyOf(id ?? randomUUID());
    if (await this.prisma.spentKey.findUnique({ where: { key } })) {
      return this.answerAgain(key, account);
    }
    await this.quotas.spend('uploadsPerClientPerHour', client);

    const park = await this.catalog.findPark(parkId);
    if (!park) {
      throw new ApiError('unknown_park', 'The catalog has no park with this parkId.');
    }
    checkTakenOn(takenOn, park, new Date());

    const { width, height, ...jpegs } = await reEncode(bytes);
    const file = await this.media.write(jpegs);
    const eligibleAt = eligibleFrom(takenOn, park, new Date());
    const photo = { key, file, parkId, takenOn, width, height, eligibleAt };
    const stored = await this.store(photo, account).catch(async (error: unknown) => {
      // After an outage the sweep does this instead.
      if (error instanceof ApiError) {
        await this.media.discard(file);
      }
      throw error;
    });
    if (!stored) {
      await this.media.discard(file);
      return this.answerAgain(key, account);
    }
    this.daily.answer.forget();
    return { key };
  }

  private store(photo: NewPhoto, account: Account): Promise<boolean> {
    return this.prisma.$transaction(async tx => {
      await holdGoodStanding(account, tx);
      // This waits for a racing upload or withdrawal of the same id, and loses if that commits.
      const spent = await tx.spentKey.createMany({
        data: { key: photo.key },
        skipDuplicates: true,
      });
      if (spent.count === 0) {
        return false;
      }
      // By address, so that deleting the account and signing in again resets nothing.
      await this.quotas.spend('photosPerAccountPerDay', account.email, tx);
      await this.media.claim(photo.file, tx);
      await tx.photo.createMany({ data: { ...photo, accountId: account.id, lot: Math.random() } });
      return true;
    });
  }

  /** What an id that is already spent gets. For a retry, that is the first answer. */
  private async answerAgain(key: string, account: Account): Promise<Uploaded> {
    const photo = await this.prisma.photo.findUnique({ where: { key } });
    if (!photo) {
      throw new ApiError('photo_withdrawn', 'The photo with this id was withdrawn or removed.');
    }
    if (photo.accountId !== account.id) {
      throw new ApiError('photo_id_taken', 'Another account has shared a photo with this id.');
    }
    return { key };
  }
}
