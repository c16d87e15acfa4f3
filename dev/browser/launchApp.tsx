import type { Root } from 'react-dom/client';
import App from '../../mobile/App';
import { version } from '../../mobile/package.json';
import type { Device } from '../../mobile/src/device/device';
import { rootNavigation } from '../../mobile/src/navigation/stack';
import PlaceholderAd from '../ads/PlaceholderAd';
import { createBrowserBilling } from '../billing/browserBilling';
import { createBrowserDevice } from './device/browserDevice';
import { openInstallation } from './device/installation';
import { imitatePhoneRequests } from './device/requests';
import { createLocale } from './device/system';
import { imitateTextSize } from './device/textSize';
import { loadFonts } from './fonts';
import type { PreviewOptions } from './options';

declare global {
  interface Window {
    /** For the console and the browser tests. */
    device: Device;
    rootNavigation: typeof rootNavigation;
    setTextSize?: (size: number) => void;
  }
}

/** React Navigation listens to Back on Android only. As there, every newer handler comes first. */
function goBack(): boolean {
  const canGoBack = rootNavigation.isReady() && rootNavigation.canGoBack();
  if (canGoBack) {
    rootNavigation.goBack();
  }
  return canGoBack;
}

export async function launchApp(root: Root, options: PreviewOptions): Promise<void> {
  imitatePhoneRequests();
  const locale = createLocale(options.lang);
  const [installation] = await Promise.all([openInstallation(options.log, locale), loadFonts()]);
  const device = createBrowserDevice(installation, locale);
  const billing = createBrowserBilling(options.plan);
  device.backButton.subscribe(goBack);
  window.device = device;
  window.rootNavigation = rootNavigation;
  if (options.text) {
    window.setTextSize = imitateTextSize(Number(options.text));
  }
  document.documentElement.lang = locale.languages()[0];

  // Benchmarks time the launch from here: a phone does none of the work above.
  performance.mark('launch');
  root.render(
    <App
      device={device}
      config={{ apiUrl: '/api', version }}
      billing={billing}
      AdBanner={PlaceholderAd}
    />,
  );
}
