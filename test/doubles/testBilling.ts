import type { BillingService } from '../../mobile/src/device/billing';
import { FREE, type ProStatus } from '../../mobile/src/domain/pro/status';
import { createLocalBilling, type BillingMode, type Receipt } from '../../dev/billing/localBilling';

/** The local billing, in memory. Hand the same one to a second launch to keep its subscription. */
interface TestBilling extends BillingService {
  mode: BillingMode;
  receipt: Receipt | null;
}

export function createTestBilling({ isPro, expiresAt }: ProStatus = FREE): TestBilling {
  const billing: TestBilling = {
    mode: 'succeed',
    receipt: isPro ? { expiresAt, isOnThisPhone: true } : null,
    ...createLocalBilling({
      mode: () => billing.mode,
      read: async () => billing.receipt,
      write: async receipt => void (billing.receipt = receipt),
    }),
  };
  return billing;
}

/** `launch(device, { billing: proBilling() })` is Pro, whatever the clock says. */
export function proBilling(): TestBilling {
  return createTestBilling({ isPro: true, expiresAt: null });
}
