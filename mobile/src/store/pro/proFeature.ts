import type { AdBanner } from '../../device/ads';
import type { BillingService } from '../../device/billing';
import { lockOnChange } from '../../domain/pro/access';
import type { CoreStores, Feature } from '../coreStores';
import { createAddPastVisit, type AddPastVisit } from './addPastVisit';
import { createBadgesStore, type BadgesStore } from './badgesStore';
import { createProStore, type ProStore } from './proStore';

export interface ProEnvironment {
  /** Without it, the Paywall says that purchases are unavailable. */
  billing?: BillingService;
  /** Without it, no ad is shown. */
  AdBanner?: AdBanner;
}

export interface ProStores extends Pick<ProEnvironment, 'AdBanner'> {
  pro: ProStore;
  badges: BadgesStore;
  addPastVisit: AddPastVisit;
}

export function createPro(core: CoreStores, environment: ProEnvironment): Feature<ProStores> {
  const pro = createProStore(core, environment.billing);
  const badges = createBadgesStore(core, pro);
  core.log.guardEdits((change, now) => pro.require(lockOnChange(change, now)));

  return {
    stores: { pro, badges, addPastVisit: createAddPastVisit(core), AdBanner: environment.AdBanner },

    open() {
      pro.open();
      return badges.open();
    },

    start() {
      const stops = [pro.start(), badges.start()];
      return () => stops.forEach(stop => stop());
    },
  };
}
