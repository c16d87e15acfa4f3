/* global jest, beforeEach */
const { resetPhone } = require('../test/doubles/native/phone');

jest.mock(
  '@bam.tech/react-native-image-resizer',
  () => require('../test/doubles/native/media').resizer,
);
jest.mock('@dr.pogodin/react-native-fs', () => require('../test/doubles/native/fileSystem'));
jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('../test/doubles/native/system').asyncStorage,
);
jest.mock('@react-native-community/geolocation', () =>
  require('../test/doubles/native/geolocation'),
);
jest.mock(
  '@react-native-community/netinfo',
  () => require('../test/doubles/native/system').netInfo,
);
jest.mock(
  '@react-native-documents/picker',
  () => require('../test/doubles/native/sheets').documents,
);
jest.mock('react-native-image-picker', () => require('../test/doubles/native/media').imagePicker);
jest.mock('react-native-keychain', () => require('../test/doubles/native/system').keychain);
jest.mock('react-native-localize', () => require('../test/doubles/native/system').localize);
jest.mock('react-native-maps', () => require('../test/doubles/native/views').maps);
jest.mock(
  'react-native-modal-datetime-picker',
  () => require('../test/doubles/native/views').ModalPicker,
);
jest.mock('react-native-pager-view', () => require('../test/doubles/native/views').PagerView);
jest.mock('react-native-share', () => require('../test/doubles/native/sheets').share);
jest.mock('react-native-view-shot', () => require('../test/doubles/native/media').viewShot);
jest.mock('react-native-zip-archive', () => require('../test/doubles/native/zipArchive'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => resetPhone());
