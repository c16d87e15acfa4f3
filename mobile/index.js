// Hermes has no `crypto.getRandomValues`, which every record's id comes from.
import 'react-native-get-random-values';
import { API_URL, HAS_ANDROID_MAPS_KEY, PUBLISHER_EMAIL, PUBLISHER_NAME } from '@env';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { version } from './package.json';
import { createNativeDevice } from './src/device/native/createNativeDevice';

const device = createNativeDevice({ hasAndroidMapsKey: HAS_ANDROID_MAPS_KEY === 'true' });
const config = {
  apiUrl: API_URL,
  version,
  publisher: { name: PUBLISHER_NAME, email: PUBLISHER_EMAIL },
};

AppRegistry.registerComponent(name, () => () => createElement(App, { device, config }));
