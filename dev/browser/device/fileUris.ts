/** What each address that the app was given holds now. */
const readers = new Map<string, () => Blob | undefined>();

/**
 * An address in place of a `file://` one. An image shows the content that it has at this moment;
 * the stand-ins, through `readUri`, get whatever it has later.
 */
export function createUri(read: () => Blob | undefined): string {
  const uri = URL.createObjectURL(read() ?? new Blob());
  readers.set(uri, read);
  return uri;
}

/** A file that lasts until the page is reloaded. */
export function temporaryUri(blob: Blob): string {
  return createUri(() => blob);
}

export function readUri(uri: string): Blob {
  const blob = readers.get(uri)?.();
  if (!blob) {
    throw new Error(`ENOENT: no such file, ${uri}`);
  }
  return blob;
}
