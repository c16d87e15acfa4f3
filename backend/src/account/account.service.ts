import { Injectable } from '@nestjs/common';
import { CodesService } from '../auth/codes.service';
import { PhotosService } from '../photos/photos.service';
import { PrismaService } from '../prisma/prisma.service';

/** The database's cascades take an account's tokens and photos with it. */
@Injectable()
export class AccountService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly codes: CodesService,
    private readonly photos: PhotosService,
  ) {}

  async delete(id: string): Promise<void> {
    await this.prisma.account.deleteMany({ where: { id } });
    await this.photos.clearDeleted();
  }

  async deleteWithCode(email: string, code: string, client: string): Promise<void> {
    await this.codes.redeem({ email, code, purpose: 'deleteAccount', client }, tx =>
      tx.account.deleteMany({ where: { email } }),
    );
    await this.photos.clearDeleted();
  }
}
