import { phone, PLATFORMS, resetPhone } from '../../../../test/doubles/native/phone';
import { PICKED_TABLE } from '../../../../test/doubles/native/sheets';
import { documentPicker } from './documentPicker';
import { createFolder } from './folder';

describe.each(PLATFORMS)('on %s', os => {
  test.each(['table', 'zip'] as const)('a %s with a Japanese name can be copied in', async kind => {
    resetPhone(os);
    const cache = createFolder('/app/Caches');
    const file = await documentPicker.pick(kind);
    await cache.copyIn(file!.uri, 'import/file');

    expect(file).toMatchObject({ name: PICKED_TABLE.name, size: PICKED_TABLE.text.length });
    expect(await cache.readText('import/file')).toBe(PICKED_TABLE.text);
  });
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('%s picks nothing', async code => {
  phone.pickerError = code;
  expect(await documentPicker.pick('zip')).toBeNull();
});

test('any other failure is an error', async () => {
  phone.pickerError = 'UNABLE_TO_OPEN_FILE_TYPE';
  await expect(documentPicker.pick('zip')).rejects.toThrow();
});
