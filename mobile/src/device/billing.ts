import type { Plan } from '../domain/pro/plans';
import type { ProStatus } from '../domain/pro/status';

export type PurchaseResult =
  { outcome: 'purchased'; status: ProStatus } | { outcome: 'cancelled' | 'refused' };

/** The app store's billing. Each call rejects when the store can't be reached. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  /** Brings back a subscription that the user's store account holds. */
  restore(): Promise<ProStatus>;
  getStatus(): Promise<ProStatus>;
}
