import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { BillingService, PurchaseResult } from '../../device/billing';
import type { Unsubscribe } from '../../device/system';
import { ProRefusal, type ProFeature } from '../../domain/pro/access';
import type { Plan } from '../../domain/pro/plans';
import { FREE, isOutdated, isProAt, type ProStatus } from '../../domain/pro/status';
import { Refusal } from '../../domain/refusal';
import { MINUTE, toInstant } from '../../domain/time';
import type { CoreStores } from '../coreStores';
import type { ReadonlyStore } from '../recordStore';

export interface ProState {
  isPro: boolean;
  /** Billing's last answer, from this launch or an earlier one. */
  answer: ProStatus;
  /** Whether billing has answered, or failed to, since launch. */
  isChecked: boolean;
}

/** The one place that says whether this user may do something. */
export interface ProStore extends ReadonlyStore<ProState> {
  /** False in a build that was handed no billing. */
  canPurchase: boolean;
  /** Throws a `ProRefusal` unless the user has Pro. Null stands for something free. */
  require(feature: ProFeature | null): void;
  /** Asks billing. Never fails: the last answer then stands. */
  check(): Promise<void>;
  /** Never empty. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult['outcome']>;
  /** Whether there was a subscription to bring back. */
  restore(): Promise<boolean>;
  /** Takes up the stored answer, and asks for a new one without waiting for it. */
  open(): void;
  start(): Unsubscribe;
}

export function createProStore(
  { settings, device }: CoreStores,
  billing: BillingService | undefined,
): ProStore {
  const { setState, ...store } = createStore<ProState>(() => ({
    isPro: false,
    answer: FREE,
    isChecked: false,
  }));
  /** Rises with each question and answer, so that a slow check can't undo a later purchase. */
  let era = 0;

  function publish(changes: Partial<ProState> = {}): void {
    const next = { ...store.getState(), ...changes };
    next.isPro = isProAt(next.answer, Date.now());
    if (!isEqual(next, store.getState())) {
      setState(next);
    }
  }

  async function accept({ isPro, expiresAt }: ProStatus): Promise<void> {
    const proExpiresAt = expiresAt && toInstant(Date.parse(expiresAt));
    era += 1;
    // Memory comes first: what was paid for must work on a phone that is too full to note it.
    publish({ answer: { isPro, expiresAt: proExpiresAt }, isChecked: true });
    await settings
      .update(stored =>
        stored.isPro === isPro && stored.proExpiresAt === proExpiresAt
          ? stored
          : { ...stored, isPro, proExpiresAt },
      )
      .catch(() => undefined);
  }

  async function ask<T>(question: (service: BillingService) => Promise<T>): Promise<T> {
    if (!billing) {
      throw new Refusal('pro.unavailable');
    }
    try {
      return await question(billing);
    } catch {
      throw new Refusal('pro.unreachable');
    }
  }

  async function check(): Promise<void> {
    const askedIn = ++era;
    publish();
    try {
      const answer = await ask(service => service.getStatus());
      if (askedIn === era) {
        await accept(answer);
      }
    } catch {
      publish({ isChecked: true });
    }
  }

  function checkIfOutdated(): void {
    if (isOutdated(store.getState().answer, Date.now())) {
      void check();
    }
  }

  return {
    ...store,
    check,
    canPurchase: billing !== undefined,

    async getPlans() {
      const plans = await ask(service => service.getPlans());
      if (plans.length === 0) {
        throw new Refusal('pro.noPlans');
      }
      return plans;
    },

    require(feature) {
      if (feature) {
        publish();
        if (!store.getState().isPro) {
          throw new ProRefusal(feature);
        }
      }
    },

    async purchase(planId) {
      const result = await ask(service => service.purchase(planId));
      if (result.outcome === 'purchased') {
        await accept(result.status);
      }
      return result.outcome;
    },

    async restore() {
      await accept(await ask(service => service.restore()));
      return store.getState().isPro;
    },

    open() {
      const { isPro, proExpiresAt } = settings.getState();
      publish({ answer: { isPro, expiresAt: proExpiresAt } });
      void check();
    },

    start() {
      const checkWhen = (isBack: boolean): void => void (isBack && check());
      const timer = setInterval(checkIfOutdated, MINUTE);
      const stops = [device.lifecycle, device.connectivity].map(each => each.subscribe(checkWhen));
      return () => {
        era += 1;
        clearInterval(timer);
        stops.forEach(stop => stop());
      };
    },
  };
}
