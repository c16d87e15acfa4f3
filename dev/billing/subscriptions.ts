import { DAY, SECOND, toInstant } from '../../mobile/src/domain/time';
import { statusOf, type Receipt } from './localBilling';

/** The states that a developer can put the local billing in, with their labels. */
export const SUBSCRIPTIONS = {
  free: 'Free',
  pro: 'Pro',
  expired: 'Expired',
  elsewhere: 'To restore',
};
export type Subscription = keyof typeof SUBSCRIPTIONS;

export function receiptFor(subscription: Subscription): Receipt | null {
  const expiresAt = toInstant(Date.now() + (subscription === 'expired' ? -SECOND : 365 * DAY));
  return subscription === 'free'
    ? null
    : { expiresAt, isOnThisPhone: subscription !== 'elsewhere' };
}

export function subscriptionOf(receipt: Receipt | null): Subscription {
  if (!receipt?.isOnThisPhone) {
    return receipt ? 'elsewhere' : 'free';
  }
  return statusOf(receipt).isPro ? 'pro' : 'expired';
}
