import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DocumentPicker } from '../files';

const IOS_TYPES = {
  zip: ['public.zip-archive'],
  // CSV and TSV are kinds of `public.text`.
  table: ['public.text', 'org.openxmlformats.spreadsheetml.sheet'],
};

// Android greys out a file by the type that its sender gave it, and senders disagree.
const ANDROID_TYPES = {
  zip: ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'],
  table: [
    'text/*',
    'application/csv',
    'application/vnd.ms-excel',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    'application/octet-stream',
  ],
};

export const documentPicker: DocumentPicker = {
  async pick(kind) {
    try {
      const type = (Platform.OS === 'ios' ? IOS_TYPES : ANDROID_TYPES)[kind];
      const [{ uri, name, size }] = await pick({ mode: 'import', type });
      return { uri, name: name ?? '', size };
    } catch (error) {
      const code = isErrorWithCode(error) && error.code;
      if (code === errorCodes.OPERATION_CANCELED || code === errorCodes.IN_PROGRESS) {
        return null;
      }
      throw error;
    }
  },
};
