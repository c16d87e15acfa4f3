import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { reportError } from '../../components/feedback/reportError';
import type { IconName } from '../../components/Icon';
import type { ChosenStatus, SharedPhoto, ShareStatus } from '../../domain/community/shares';
import { useStores } from '../../hooks/useStores';
import type { SharingState } from '../../store/community/sharingStore';
import type { ColorName } from '../../theme/palette';

export const SHARE_MARKS: Record<ChosenStatus['state'], { name: IconName; color: ColorName }> = {
  waiting: { name: 'clock-outline', color: 'text' },
  sending: { name: 'cloud-upload-outline', color: 'text' },
  shared: { name: 'earth', color: 'accent' },
  failed: { name: 'alert-circle-outline', color: 'danger' },
  hidden: { name: 'flag-outline', color: 'text' },
  removed: { name: 'earth-off', color: 'text' },
  withdrawing: { name: 'earth-off', color: 'text' },
};

/** Renders again whenever anything about sharing changes. */
export function useSharing(): SharingState {
  const { photoSharing } = useStores();
  useEffect(() => {
    photoSharing.load().catch(reportError);
  }, [photoSharing]);
  return useStore(photoSharing);
}

/** Where a photo in view stands. If it is shared, the server is asked whether it still is. */
export function useStatusOf(photo: SharedPhoto): ShareStatus {
  const { photoSharing } = useStores();
  useEffect(() => {
    photoSharing.check(photo).catch(reportError);
  }, [photoSharing, photo]);
  return useStore(
    photoSharing,
    useShallow(state => state.statusOf(photo)),
  );
}
