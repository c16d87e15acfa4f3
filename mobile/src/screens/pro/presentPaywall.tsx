import { present } from '../../components/feedback/overlays';
import type { ProFeature } from '../../domain/pro/access';
import Paywall from './Paywall';

/** An overlay and not a route, so that it covers a sheet too, and leaves it as it was. */
export function presentPaywall(feature?: ProFeature): Promise<void> {
  return present(close => <Paywall feature={feature} onClose={close} />);
}
