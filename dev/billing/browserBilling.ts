import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { BillingService } from '../../mobile/src/device/billing';
import { createLocalBilling, type BillingMode, type Receipt } from './localBilling';
import { receiptFor, type Subscription } from './subscriptions';

const KEY = 'hanken.shop';

interface Shop {
  mode: BillingMode;
  receipt: Receipt | null;
  /** What the address last asked for. Reloading it keeps what was bought, or expired, since. */
  startedAs: Subscription;
}

/** The app store's side of things, which the panel and the frame share through the browser. */
export const shop = createStore<Shop>()(
  persist((): Shop => ({ mode: 'succeed', receipt: null, startedAs: 'free' }), {
    name: KEY,
  }),
);

window.addEventListener('storage', ({ key }) => key === KEY && shop.persist.rehydrate());

export function createBrowserBilling(plan: Subscription = 'free'): BillingService {
  if (plan !== shop.getState().startedAs) {
    shop.setState({ mode: 'succeed', receipt: receiptFor(plan), startedAs: plan });
  }
  // To the app, a change in the panel is a return from the store's own pages.
  shop.persist.onFinishHydration(() => document.dispatchEvent(new Event('visibilitychange')));
  return createLocalBilling({
    mode: () => shop.getState().mode,
    read: async () => shop.getState().receipt,
    write: async receipt => void shop.setState({ receipt }),
  });
}
