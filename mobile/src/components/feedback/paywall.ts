import type { ProFeature } from '../../domain/pro/access';

/** Settles when the Paywall is left. Without a feature, it was opened for its own sake. */
type PaywallOpener = (feature?: ProFeature) => Promise<void>;

let opener: PaywallOpener | null = null;
let showing: Promise<void> | undefined;

/** `App` hands the Paywall in, since it is built from the very controls that open it. */
export function providePaywall(open: PaywallOpener): void {
  opener = open;
}

/** Shows the Paywall over whatever is open, which keeps its draft. There is never a second one. */
export const openPaywall: PaywallOpener = async feature => {
  showing ??= opener?.(feature).finally(() => (showing = undefined));
  await showing;
};
