import Share from 'react-native-share';
import type { ShareSheet } from '../files';

export const shareSheet: ShareSheet = {
  async share(uris, type) {
    // On Android `urls` means "send several", which fewer apps accept.
    const files = uris.length === 1 ? { url: uris[0] } : { urls: uris };
    const { success } = await Share.open({ ...files, type, failOnCancel: false });
    return success ? 'shared' : 'cancelled';
  },
};
