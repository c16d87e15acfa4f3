import type { BillingService } from '../../mobile/src/device/billing';
import type { Plan } from '../../mobile/src/domain/pro/plans';
import { FREE, type ProStatus } from '../../mobile/src/domain/pro/status';
import { DAY, toInstant, type Instant } from '../../mobile/src/domain/time';

/** How the store behaves. `unreachable` fails every call; the others decide a purchase. */
export const BILLING_MODES = ['succeed', 'cancelled', 'refused', 'unreachable'] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

export interface Receipt {
  expiresAt: Instant | null;
  /** False for a subscription bought on another phone, which only restoring brings here. */
  isOnThisPhone: boolean;
}

interface BillingState {
  mode(): BillingMode;
  read(): Promise<Receipt | null>;
  write(receipt: Receipt): Promise<void>;
}

const PLANS: Plan[] = [
  { id: 'pro.monthly', period: 'month', price: 380, priceText: '¥380' },
  { id: 'pro.yearly', period: 'year', price: 2900, priceText: '¥2,900' },
];
const DAYS = { month: 30, year: 365 };

export function statusOf(receipt: Receipt | null): ProStatus {
  if (!receipt?.isOnThisPhone) {
    return FREE;
  }
  const { expiresAt } = receipt;
  return { isPro: expiresAt === null || Date.now() <= Date.parse(expiresAt), expiresAt };
}

/** Stands in for the app store. It charges nothing, and its subscriptions never renew. */
export function createLocalBilling(state: BillingState): BillingService {
  function reach(): Exclude<BillingMode, 'unreachable'> {
    const mode = state.mode();
    if (mode === 'unreachable') {
      throw new Error('The store is unreachable');
    }
    return mode;
  }

  async function keep(expiresAt: Instant | null): Promise<ProStatus> {
    const receipt = { expiresAt, isOnThisPhone: true };
    await state.write(receipt);
    return statusOf(receipt);
  }

  return {
    async getPlans() {
      reach();
      return PLANS;
    },

    async purchase(planId) {
      const mode = reach();
      const plan = PLANS.find(({ id }) => id === planId);
      if (mode !== 'succeed' || !plan) {
        return { outcome: mode === 'cancelled' ? mode : 'refused' };
      }
      const status = await keep(toInstant(Date.now() + DAYS[plan.period] * DAY));
      return { outcome: 'purchased', status };
    },

    async restore() {
      reach();
      const receipt = await state.read();
      return receipt ? keep(receipt.expiresAt) : FREE;
    },

    async getStatus() {
      reach();
      return statusOf(await state.read());
    },
  };
}
