import { readFile, type Disk } from './memoryFolder';

/** Makes Node's FormData take a file by its address, as React Native's does. */
export function attachFilesFrom(disk: Disk): void {
  const { append } = FormData.prototype;
  jest.spyOn(FormData.prototype, 'append').mockImplementation(function (field, value) {
    const part = value.uri ? new File([readFile(disk, value.uri)], value.name, value) : value;
    append.call(this, field, part);
  });
}
