import { createRoot } from 'react-dom/client';
import type { ShareSheet } from '../../../../mobile/src/device/files';
import { readUri } from '../fileUris';
import SystemSheet, { type SystemSheetProps } from './SystemSheet';

const kilobytes = new Intl.NumberFormat('en', {
  style: 'unit',
  unit: 'kilobyte',
  maximumFractionDigits: 1,
});

/** Opens a sheet over the app, and says whether the user confirmed it. */
async function present(sheet: Omit<SystemSheetProps, 'onConfirm' | 'onCancel'>): Promise<boolean> {
  const root = createRoot(document.createElement('div'));
  const confirmed = await new Promise<boolean>(resolve =>
    root.render(
      <SystemSheet {...sheet} onConfirm={() => resolve(true)} onCancel={() => resolve(false)} />,
    ),
  );
  root.unmount();
  return confirmed;
}

export const shareSheet: ShareSheet = {
  async share(uris, mimeType) {
    const files = uris.map(readUri).map(blob => ({
      name: blob instanceof File ? blob.name : 'Hanken',
      size: blob.size,
      // An address of its own, since the app may remove its file before the download has begun.
      href: URL.createObjectURL(new Blob([blob], { type: mimeType })),
    }));
    const confirmed = await present({
      title: 'Share sheet',
      confirmLabel: 'Save to Files',
      cancelLabel: 'Cancel',
      children: (
        <div className="system-row">
          {files.map(({ name, size, href }) => (
            <figure key={href}>
              {mimeType.startsWith('image/') && <img src={href} alt="" />}
              <figcaption>
                {name} · {kilobytes.format(size / 1000)}
              </figcaption>
            </figure>
          ))}
        </div>
      ),
    });
    if (!confirmed) {
      return 'cancelled';
    }
    for (const { name, href } of files) {
      Object.assign(document.createElement('a'), { href, download: name }).click();
    }
    return 'shared';
  },
};

export async function openSettings(): Promise<void> {
  await present({
    title: 'System settings',
    confirmLabel: 'Done',
    children: <p>In a browser, permissions are in the site settings beside the address bar.</p>,
  });
}
