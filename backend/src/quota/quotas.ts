import type { ErrorCode, LIMITS } from '@hanken/contract';

interface Quota {
  of: string;
  per: 'address' | 'account' | 'client';
  window: 'an hour' | 'a day';
  code: ErrorCode;
}

const codes = { of: 'codes', code: 'too_many_codes' } as const;
const perClient = { per: 'client', window: 'an hour', code: 'too_many_requests' } as const;
const perAccount = { per: 'account', window: 'a day', code: 'too_many_requests' } as const;

export const QUOTAS = {
  codesPerClientPerHour: { ...perClient, ...codes },
  codesPerAddressPerHour: { ...codes, per: 'address', window: 'an hour' },
  codesPerAddressPerDay: { ...codes, per: 'address', window: 'a day' },
  guessesPerClientPerHour: { ...perClient, of: 'tries at a code' },
  uploadsPerClientPerHour: { ...perClient, of: 'uploads' },
  reportsPerClientPerHour: { ...perClient, of: 'reports' },
  withdrawalsPerClientPerHour: { ...perClient, of: 'withdrawals' },
  photosPerAccountPerDay: { ...perAccount, of: 'photos', code: 'too_many_photos' },
  reportsPerAccountPerDay: { ...perAccount, of: 'reports' },
} satisfies Partial<Record<keyof typeof LIMITS, Quota>>;

export type QuotaName = keyof typeof QUOTAS;
