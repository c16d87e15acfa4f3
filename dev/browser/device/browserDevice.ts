import type { Device } from '../../../mobile/src/device/device';
import { imageResizer, viewCapture } from './imaging';
import type { Installation } from './installation';
import MapCanvas from './map/MapCanvas';
import { documentPicker, photoPicker } from './pickers';
import { connectivity, createBackButton, createLocale, lifecycle, locator } from './system';
import DateTimePicker from './views/DateTimePicker';
import Pager from './views/Pager';
import { openSettings, shareSheet } from './views/systemDialogs';

export function createBrowserDevice(installation: Installation, language?: string): Device {
  return {
    ...installation,
    connectivity,
    lifecycle,
    backButton: createBackButton(),
    locale: createLocale(language),
    locator,
    photoPicker,
    imageResizer,
    documentPicker,
    shareSheet,
    viewCapture,
    openSettings,
    DateTimePicker,
    Pager,
    MapCanvas,
  };
}
