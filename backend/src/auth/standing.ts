import { ApiError, unauthorized } from '../common/api-error';
import { digest } from '../common/digest';
import type { Account, Transaction } from '../prisma/prisma.service';

/** Refuses a deleted or banned account, and holds off either until the transaction ends. */
export async function holdGoodStanding({ id, email }: Account, tx: Transaction): Promise<void> {
  if (!(await tx.$executeRaw`SELECT FROM "Account" WHERE "id" = ${id}::uuid FOR SHARE`)) {
    throw unauthorized();
  }
  if (await tx.ban.findUnique({ where: { emailDigest: digest(email) } })) {
    throw new ApiError('account_banned', 'This account may no longer share or report photos.');
  }
}
