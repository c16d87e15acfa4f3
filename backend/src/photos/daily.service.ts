import { LIMITS, type CommunityPhoto } from '@hanken/contract';
import { Injectable } from '@nestjs/common';
import moment from 'moment-timezone';
import { BrieflyCached } from '../common/briefly-cached';
import { digest } from '../common/digest';
import { PreparedJson } from '../common/prepared-json';
import { PrismaService } from '../prisma/prisma.service';

@Injectable()
export class DailyService {
  private last?: { json: string; answer: PreparedJson };

  readonly answer = new BrieflyCached(async () => {
    const json = JSON.stringify(await this.draw(new Date()));
    if (this.last?.json !== json) {
      this.last = { json, answer: await PreparedJson.from(json) };
    }
    return this.last.answer;
  });

  constructor(private readonly prisma: PrismaService) {}

  /**
   * Photos lie at random lots around a ring, and the date in Japan picks where to start reading
   * it. Those eligible at midnight come first; later ones fill what is left, in order of arrival.
   * So every instance draws the same set all day, with no write and no scan.
   */
  draw(now: Date): Promise<CommunityPhoto[]> {
    const midnight = moment.tz(now, 'Asia/Tokyo').startOf('day').toDate();
    const start = parseInt(digest(midnight.toISOString()).slice(0, 12), 16) / 16 ** 12;
    const size = LIMITS.dailyPhotos;
    return this.prisma.$queryRaw<CommunityPhoto[]>`
      WITH drawn AS (
        (SELECT 1 AS "turn", * FROM "Photo"
         WHERE NOT "hidden" AND "eligibleAt" < ${midnight} AND "lot" >= ${start}::float8
         ORDER BY "lot" LIMIT ${size})
        UNION ALL
        (SELECT 2, * FROM "Photo"
         WHERE NOT "hidden" AND "eligibleAt" < ${midnight} AND "lot" < ${start}::float8
         ORDER BY "lot" LIMIT ${size})
        UNION ALL
        (SELECT 3, * FROM "Photo"
         WHERE NOT "hidden" AND "eligibleAt" BETWEEN ${midnight} AND ${now}
         ORDER BY "eligibleAt", "lot" LIMIT ${size})
      )
      SELECT "key", "parkId", "takenOn", "width", "height", "tag"
      FROM drawn JOIN "Account" ON "Account"."id" = "accountId"
      ORDER BY "turn", CASE WHEN "turn" = 3 THEN "eligibleAt" END, "lot"
      LIMIT ${size}`;
  }
}
