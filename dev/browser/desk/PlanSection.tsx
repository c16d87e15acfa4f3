import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { shop } from '../../billing/browserBilling';
import type { BillingMode } from '../../billing/localBilling';
import {
  receiptFor,
  subscriptionOf,
  SUBSCRIPTIONS,
  type Subscription,
} from '../../billing/subscriptions';
import Choice from './Choice';

const MODES: Record<BillingMode, string> = {
  succeed: 'Succeeds',
  cancelled: 'Cancelled',
  refused: 'Refused',
  unreachable: 'Down',
};

export default function PlanSection(): ReactElement {
  const { mode, receipt } = useStore(shop);
  return (
    <>
      <Choice
        label="Plan"
        choices={SUBSCRIPTIONS}
        value={subscriptionOf(receipt)}
        onChange={value => shop.setState({ receipt: receiptFor(value as Subscription) })}
      />
      <Choice
        label="Billing"
        choices={MODES}
        value={mode}
        onChange={value => shop.setState({ mode: value as BillingMode })}
      />
    </>
  );
}
