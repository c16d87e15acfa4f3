import { readCatalog } from '@hanken/catalog';
import type { INestApplication } from '@nestjs/common';
import sharp from 'sharp';
import { DAY_MS, fromNow } from '../../backend/src/common/time';
import { UploadsService } from '../../backend/src/photos/uploads.service';
import { PrismaService } from '../../backend/src/prisma/prisma.service';
import { PublishingService } from '../../backend/src/publishing/publishing.service';
import { SCENES } from './pictures/scenes';

/** Publishes the catalog, and shares each drawn scene from an account of its own. */
export async function seed(app: INestApplication): Promise<void> {
  const prisma = app.get(PrismaService);
  const { refusals } = await new PublishingService(prisma).publish(await readCatalog());
  if (refusals.length > 0) {
    console.warn(['The catalog was not published:', ...refusals].join('\n  '));
    return;
  }

  // A database that anyone has used gets no samples.
  if (await prisma.account.findFirst()) {
    return;
  }
  await Promise.all(
    SCENES.map(async ({ parkId, draw }, index) => {
      const email = `${parkId}@samples.example`;
      await app.get(UploadsService).accept({
        parkId,
        takenOn: fromNow(-(3 + 2 * index) * DAY_MS)
          .toISOString()
          .slice(0, 10),
        bytes: await sharp(Buffer.from(draw())).jpeg({ quality: 98 }).toBuffer(),
        account: await prisma.account.create({ data: { email } }),
        client: 'seed',
      });
    }),
  );
}
