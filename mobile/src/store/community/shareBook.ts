import { chunk, sortBy } from 'es-toolkit';
import {
  idToWithdraw,
  type QueuedShare,
  type Share,
  type SharedPhoto,
} from '../../domain/community/shares';
import { Refusal } from '../../domain/refusal';
import { BATCH_KEYS } from '../../storage/records';
import { createSerial } from '../../storage/serial';
import { readShares, shareKey, withdrawalKey } from '../../storage/shareRecords';
import type { Persistence } from '../recordStore';

/**
 * Where each chosen photo stands, and the withdrawals that the server has yet to confirm. Each is a
 * record of its own, so that a step costs the same in a long queue as in a short one. Memory changes
 * only after a write has succeeded. The log calls in here while it writes, so nothing here may wait
 * for the log.
 */
export class ShareBook {
  /** By the photo's id. */
  readonly shares = new Map<string, Share>();
  /** The queued ones, in the order to send them. */
  readonly queue = new Map<string, QueuedShare>();
  readonly withdrawals = new Set<string>();
  private readonly inOrder = createSerial();
  private isLoaded = false;

  constructor(
    private readonly persistence: Persistence,
    private readonly onChange: () => void,
  ) {}

  /** Reads the records on first use, which keeps them out of the launch. */
  load(): Promise<void> {
    return this.isLoaded ? Promise.resolve() : this.step(async () => undefined);
  }

  /** `change` gives undefined to leave the share as it is. */
  update(photoId: string, change: (share?: Share) => Share | undefined): Promise<void> {
    return this.step(async () => {
      const share = change(this.shares.get(photoId));
      if (share && this.isUntouchable(photoId)) {
        throw new Refusal('sharing.untouched');
      }
      if (share) {
        await this.persistence.records.write({ [shareKey(photoId)]: share });
        this.place(photoId, share);
      }
    });
  }

  /** Takes the photos off the queue, and notes a withdrawal for each that the server may have. */
  withdraw(photos: readonly SharedPhoto[]): Promise<void> {
    return this.step(async () => {
      const ended = photos.flatMap(photo => {
        const uploadId = idToWithdraw(photo, this.shares.get(photo.id));
        return uploadId ? [{ id: photo.id, share: { state: 'withdrawn' as const, uploadId } }] : [];
      });
      for (const batch of chunk(ended, BATCH_KEYS / 2)) {
        const writes: Record<string, unknown> = {};
        for (const { id, share } of batch) {
          writes[withdrawalKey(share.uploadId)] = true;
          if (!this.isUntouchable(id)) {
            writes[shareKey(id)] = share;
          }
        }
        await this.persistence.records.write(writes);
        for (const { id, share } of batch) {
          this.withdrawals.add(share.uploadId);
          this.place(id, share);
        }
      }
    });
  }

  confirmWithdrawn(uploadIds: string[]): Promise<void> {
    return this.step(async () => {
      const deletions = uploadIds.map(id => [withdrawalKey(id), null]);
      await this.persistence.records.write(Object.fromEntries(deletions));
      uploadIds.forEach(id => this.withdrawals.delete(id));
    });
  }

  /** So that one photo that keeps failing can't hold up the rest. */
  sendToBack(photoId: string): void {
    const share = this.queue.get(photoId);
    if (share) {
      this.place(photoId, share);
    }
  }

  private isUntouchable(photoId: string): boolean {
    return shareKey(photoId) in this.persistence.faults.getState();
  }

  private place(photoId: string, share: Share): void {
    this.shares.set(photoId, share);
    this.queue.delete(photoId);
    if (share.state === 'queued') {
      this.queue.set(photoId, share);
    }
  }

  private async read(): Promise<void> {
    const { shares, withdrawals, faults } = await readShares(this.persistence.records);
    sortBy(shares, [([, share]) => ('queuedAt' in share ? share.queuedAt : 0)]).forEach(entry =>
      this.place(...entry),
    );
    withdrawals.forEach(id => this.withdrawals.add(id));
    if (Object.keys(faults).length > 0) {
      this.persistence.faults.setState(faults);
    }
    this.isLoaded = true;
  }

  private step(task: () => Promise<void>): Promise<void> {
    return this.inOrder(async () => {
      if (!this.isLoaded) {
        await this.read();
      }
      await task().finally(this.onChange);
    });
  }
}
