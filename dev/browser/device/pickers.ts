import type { DocumentPicker } from '../../../mobile/src/device/files';
import type { PhotoPicker } from '../../../mobile/src/device/images';
import { temporaryUri } from './fileUris';

const DOCUMENT_TYPES = { zip: '.zip', table: '.csv,.tsv,.txt,.xlsx' };

type Choice = Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>>;

/** None when the user cancels. */
function chooseFiles(choice: Choice): Promise<File[]> {
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file', hidden: true },
    choice,
  );
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.click();
  });
}

export const photoPicker: PhotoPicker = {
  async pick(source, limit) {
    const files = await chooseFiles({
      accept: 'image/*',
      ...(source === 'camera' ? { capture: 'environment' } : { multiple: limit > 1 }),
    });
    return files.length > 0
      ? { status: 'picked', uris: files.slice(0, limit).map(temporaryUri) }
      : { status: 'cancelled' };
  },
};

export const documentPicker: DocumentPicker = {
  async pick(kind) {
    const [file] = await chooseFiles({ accept: DOCUMENT_TYPES[kind] });
    return file ? { uri: temporaryUri(file), name: file.name, size: file.size } : null;
  },
};
