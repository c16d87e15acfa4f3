import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { DevSettings } from 'react-native';
import type { BillingService } from '../../mobile/src/device/billing';
import { BILLING_MODES, createLocalBilling, type BillingMode, type Receipt } from './localBilling';
import { receiptFor, SUBSCRIPTIONS, type Subscription } from './subscriptions';

/** The local billing of a debug build, steered from React Native's developer menu. */
export function createPhoneBilling(): BillingService {
  // Apart from the app's own storage, so that erasing everything leaves the subscription.
  const storage = createAsyncStorage('billing');
  const write = (receipt: Receipt | null): Promise<void> =>
    storage.setItem('receipt', JSON.stringify(receipt));
  let mode: BillingMode = 'succeed';

  for (const each of BILLING_MODES) {
    DevSettings.addMenuItem(`Billing: ${each}`, () => (mode = each));
  }
  for (const [each, label] of Object.entries(SUBSCRIPTIONS)) {
    DevSettings.addMenuItem(`Plan: ${label}`, () => write(receiptFor(each as Subscription)));
  }
  return createLocalBilling({
    mode: () => mode,
    read: async () => JSON.parse((await storage.getItem('receipt')) ?? 'null'),
    write,
  });
}
