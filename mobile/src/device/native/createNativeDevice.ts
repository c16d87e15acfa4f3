import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AccessibilityInfo, Linking, Platform } from 'react-native';
import type { Device } from '../device';
import { createArchiver } from './archiver';
import DateTimePicker from './DateTimePicker';
import { diskSpace } from './diskSpace';
import { documentPicker } from './documentPicker';
import { createFolder } from './folder';
import { imageResizer } from './imageResizer';
import { createKeychain } from './keychain';
import { createLocator } from './locator';
import MapCanvas from './map/MapCanvas';
import Pager from './Pager';
import { createPhotoPicker } from './photoPicker';
import { shareSheet } from './shareSheet';
import { backButton, createConnectivity, lifecycle, locale } from './system';
import { viewCapture } from './viewCapture';

export function createNativeDevice(build: { hasAndroidMapsKey: boolean }): Device {
  return {
    // Only a named store writes a batch atomically on iOS. Every user's log lives under this name.
    storage: createAsyncStorage('hanken'),
    keychain: createKeychain(createAsyncStorage('installation')),
    documents: createFolder(DocumentDirectoryPath),
    cache: createFolder(CachesDirectoryPath),
    diskSpace,
    archiver: createArchiver(),
    connectivity: createConnectivity(),
    lifecycle,
    backButton,
    locale,
    locator: createLocator(),
    photoPicker: createPhotoPicker(),
    imageResizer,
    documentPicker,
    shareSheet,
    viewCapture,
    openSettings: () => Linking.openSettings(),
    isScreenReaderOn: () => AccessibilityInfo.isScreenReaderEnabled(),
    DateTimePicker,
    Pager,
    MapCanvas: Platform.OS === 'android' && !build.hasAndroidMapsKey ? null : MapCanvas,
  };
}
