import type { ComponentType } from 'react';
import type { Archiver } from './archiver';
import type { DiskSpace } from './diskSpace';
import type { DocumentPicker, Folder, ShareSheet } from './files';
import type { ImageResizer, PhotoPicker } from './images';
import type { KeyValueStorage } from './keyValueStorage';
import type { Locator } from './locator';
import type { MapCanvasProps } from './map';
import type { BackButton, Connectivity, Keychain, Lifecycle, Locale } from './system';
import type { DateTimePickerProps, PagerProps, ViewCapture } from './views';

/** Everything that only a phone can do. An entry point hands one to `App`. */
export interface Device {
  storage: KeyValueStorage;
  keychain: Keychain;
  /** Kept until the app is removed. */
  documents: Folder;
  /** The system may empty it at any time. */
  cache: Folder;
  diskSpace: DiskSpace;
  archiver: Archiver;
  connectivity: Connectivity;
  lifecycle: Lifecycle;
  backButton: BackButton;
  locale: Locale;
  locator: Locator;
  photoPicker: PhotoPicker;
  imageResizer: ImageResizer;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  viewCapture: ViewCapture;
  /** Opens this app's page in the system's settings, where permissions are changed. */
  openSettings(): Promise<void>;
  isScreenReaderOn(): Promise<boolean>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Pager: ComponentType<PagerProps>;
  /** Null on an Android build with no map key, where mounting a map would crash. */
  MapCanvas: ComponentType<MapCanvasProps> | null;
}
