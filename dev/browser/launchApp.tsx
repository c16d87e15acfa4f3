import type { Root } from 'react-dom/client';
import App from '../../mobile/App';
import { version } from '../../mobile/package.json';
import type { Device } from '../../mobile/src/device/device';
import { createBrowserDevice } from './device/browserDevice';
import { openInstallation } from './device/installation';
import { imitatePhoneRequests } from './device/requests';
import { loadFonts } from './fonts';
import type { PreviewOptions } from './options';

declare global {
  interface Window {
    /** For the console and the browser tests. */
    device: Device;
  }
}

export async function launchApp(root: Root, options: PreviewOptions): Promise<void> {
  imitatePhoneRequests();
  const [installation] = await Promise.all([openInstallation(options.log), loadFonts()]);
  const device = createBrowserDevice(installation, options.lang);
  window.device = device;
  document.documentElement.lang = device.locale.languages()[0];

  // Benchmarks time the launch from here: a phone does none of the work above.
  performance.mark('launch');
  root.render(<App device={device} config={{ apiUrl: '/api', version }} />);
}
