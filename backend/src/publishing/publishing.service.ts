import { findBrokenPromises, formatFault, type CatalogReading } from '@hanken/catalog';
import { Injectable } from '@nestjs/common';
import { readLatestRelease, type Release } from '../catalog/latest-release';
import { PrismaService, type Transaction } from '../prisma/prisma.service';
import { listChanges } from './changes';

interface Review {
  /** The version that phones were getting when the review was made. */
  liveVersion: number;
  changes: string[];
  /** Why this catalog can't be published. */
  refusals: string[];
}

@Injectable()
export class PublishingService {
  constructor(private readonly prisma: PrismaService) {}

  async review(next: CatalogReading, tx: Transaction = this.prisma): Promise<Review> {
    const live = await readLatestRelease(tx);
    return {
      liveVersion: live.catalog.version,
      changes: listChanges(live.catalog, next.catalog),
      // A bad row is missing from the reading, and would be taken for a removed one.
      refusals: next.faults.length > 0 ? next.faults.map(formatFault) : findRefusals(live, next),
    };
  }

  /** Stores nothing if the review has refusals, or if this very release is already live. */
  publish(next: CatalogReading): Promise<Review> {
    const { catalog, hash } = next;
    return this.prisma.$transaction(async tx => {
      // Publishers take turns, so each is held against the one before. Readers aren't held up.
      await tx.$executeRaw`LOCK TABLE "CatalogRelease" IN EXCLUSIVE MODE`;
      const review = await this.review(next, tx);
      if (review.refusals.length === 0 && catalog.version > review.liveVersion) {
        await tx.catalogRelease.createMany({
          data: { version: catalog.version, hash, document: JSON.stringify(catalog) },
        });
      }
      return review;
    });
  }
}

function findRefusals(live: Release, next: Release): string[] {
  const refusals = findBrokenPromises(live.catalog, next.catalog).map(formatFault);
  const { version } = next.catalog;
  if (version < live.catalog.version) {
    refusals.push(`Version ${version} is older than the live version, ${live.catalog.version}.`);
  } else if (version === live.catalog.version && next.hash !== live.hash) {
    refusals.push(`Version ${version} is already published with other content.`);
  }
  return refusals;
}
