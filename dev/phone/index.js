// The entry of debug builds: MainApplication.kt and AppDelegate.swift ask Metro for this file.
import 'react-native-get-random-values';
import { API_URL, HAS_ANDROID_MAPS_KEY, PUBLISHER_EMAIL, PUBLISHER_NAME } from '@env';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from '../../mobile/App';
import { name } from '../../mobile/app.json';
import { version } from '../../mobile/package.json';
import { createNativeDevice } from '../../mobile/src/device/native/createNativeDevice';
import PlaceholderAd from '../ads/PlaceholderAd';
import { createPhoneBilling } from '../billing/phoneBilling';

const props = {
  device: createNativeDevice({ hasAndroidMapsKey: HAS_ANDROID_MAPS_KEY === 'true' }),
  config: {
    apiUrl: API_URL ?? 'http://localhost:3001',
    version: `${version}-dev`,
    publisher: { name: PUBLISHER_NAME, email: PUBLISHER_EMAIL },
  },
  billing: createPhoneBilling(),
  AdBanner: PlaceholderAd,
};

AppRegistry.registerComponent(name, () => () => createElement(App, props));
