import type { transfer as english } from '../en/transfer';
import type { Translation } from '../translation';

export const transfer: Translation<typeof english> = {};
