import type { Catalog, CatalogPark } from '@hanken/contract';
import { Injectable } from '@nestjs/common';
import { BrieflyCached } from '../common/briefly-cached';
import { PreparedJson } from '../common/prepared-json';
import { PrismaService } from '../prisma/prisma.service';
import { readLatestRelease } from './latest-release';

interface Served {
  version: number;
  parks: Map<string, CatalogPark>;
  everything: PreparedJson;
  nothingNew: PreparedJson;
}

/** Holds the latest release in memory, and notices a newer one by its version alone. */
@Injectable()
export class CatalogService {
  private served?: Served;
  private readonly current = new BrieflyCached(() => this.refresh());

  constructor(private readonly prisma: PrismaService) {}

  async answer(since: number): Promise<PreparedJson> {
    const { version, everything, nothingNew } = await this.current.get();
    return version > since ? everything : nothingNew;
  }

  async findPark(id: string): Promise<CatalogPark | undefined> {
    return (await this.current.get()).parks.get(id);
  }

  private async refresh(): Promise<Served> {
    const latest = await this.prisma.catalogRelease.aggregate({ _max: { version: true } });
    if (this.served?.version !== (latest._max.version ?? 0)) {
      const { catalog } = await readLatestRelease(this.prisma);
      const { version } = catalog;
      const nothingNew: Catalog = { version, parks: [], attractions: [] };
      this.served = {
        version,
        parks: new Map(catalog.parks.map(park => [park.id, park])),
        everything: await PreparedJson.from(JSON.stringify(catalog)),
        nothingNew: await PreparedJson.from(JSON.stringify(nothingNew)),
      };
    }
    return this.served;
  }
}
