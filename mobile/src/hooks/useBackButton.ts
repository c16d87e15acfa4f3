import { useEffect, useEffectEvent } from 'react';
import { useStores } from './useStores';

/** Takes Android's Back for as long as the component is mounted, ahead of anything older. */
export function useBackButton(onBack: () => void): void {
  const { backButton } = useStores().device;
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () =>
      backButton.subscribe(() => {
        handleBack();
        return true;
      }),
    [backButton],
  );
}
