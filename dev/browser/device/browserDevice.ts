import type { Device } from '../../../mobile/src/device/device';
import type { Locale } from '../../../mobile/src/device/system';
import { fflateArchiver } from '../../zip/fflateArchiver';
import { imageResizer, viewCapture } from './imaging';
import type { Installation } from './installation';
import MapCanvas from './map/MapCanvas';
import { documentPicker, photoPicker } from './pickers';
import { connectivity, createBackButton, lifecycle, locator } from './system';
import DateTimePicker from './views/DateTimePicker';
import Pager from './views/Pager';
import { openSettings, shareSheet } from './views/systemDialogs';

export function createBrowserDevice(installation: Installation, locale: Locale): Device {
  return {
    ...installation,
    diskSpace: {
      async freeBytes() {
        // A page that is served to another machine over plain HTTP can't ask.
        const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate()) ?? {};
        return quota - usage;
      },
      clearTemporaryFiles: () => installation.cache.remove(''),
    },
    archiver: fflateArchiver,
    connectivity,
    lifecycle,
    backButton: createBackButton(),
    locale,
    locator,
    photoPicker,
    imageResizer,
    documentPicker,
    shareSheet,
    viewCapture,
    openSettings,
    isScreenReaderOn: async () => false,
    DateTimePicker,
    Pager,
    MapCanvas,
  };
}
