import { Platform } from 'react-native';
import { CachesDirectoryPath } from './fileSystem';
import { phone } from './phone';

export const PICKED_TABLE = { name: '乗車記録 100%.csv', text: 'date,ride\n2025-05-01,FUJIYAMA\n' };

export const documents = {
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  isErrorWithCode: (error: object) => 'code' in error,
  async pick({ type }: { type: string[] }) {
    const ios = Platform.OS === 'ios';
    // iOS knows only its own type identifiers, and Android only MIME types.
    const nothingToPick = type.some(name => name.includes('/') === ios);
    if (phone.pickerError || phone.user === 'cancels' || nothingToPick) {
      throw Object.assign(new Error('No file'), {
        code: phone.pickerError ?? 'OPERATION_CANCELED',
      });
    }
    const { name, text } = PICKED_TABLE;
    const path = ios ? `/tmp/Inbox/${name}` : 'content://downloads/document/msf%3A42';
    phone.files.set(path, Buffer.from(text));
    return [{ uri: ios ? `file://${encodeURI(path)}` : path, name, size: text.length }];
  },
};

export const share = {
  async open(options: { url?: string; urls?: string[]; type?: string; failOnCancel?: boolean }) {
    const { url, urls, type, failOnCancel = true } = options;
    const files = urls ?? [url ?? ''];
    const provided = files.every(file => file.startsWith(`file://${CachesDirectoryPath}/`));
    if (Platform.OS === 'android' && !provided) {
      throw new Error('The file provider gave a null URI');
    }
    if (phone.user === 'accepts') {
      phone.shared.push({ files, type, several: urls !== undefined });
    } else if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: phone.user === 'accepts' };
  },
};
