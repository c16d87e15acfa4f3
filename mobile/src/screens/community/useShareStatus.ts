import { useEffect } from 'react';
import { useStore } from 'zustand';
import { reportError } from '../../components/feedback/reportError';
import type { IconName } from '../../components/Icon';
import type { ShareStatus } from '../../domain/community/shares';
import { useStores } from '../../hooks/useStores';
import type { SharingState } from '../../store/community/sharingStore';
import type { ColorName } from '../../theme/palette';

export type MarkedState = Exclude<ShareStatus['state'], 'private'>;

export const SHARE_MARKS: Record<MarkedState, { name: IconName; color: ColorName }> = {
  waiting: { name: 'clock-outline', color: 'text' },
  sending: { name: 'cloud-upload-outline', color: 'text' },
  shared: { name: 'earth', color: 'accent' },
  failed: { name: 'alert-circle-outline', color: 'danger' },
  withdrawing: { name: 'earth-off', color: 'text' },
};

/** Gives the way to tell where a photo stands, and renders again when that may have changed. */
export function useShareStatus(): SharingState['statusOf'] {
  const { photoSharing } = useStores();
  useEffect(() => {
    photoSharing.load().catch(reportError);
  }, [photoSharing]);
  return useStore(photoSharing, state => state.statusOf);
}
