import { useStore } from 'zustand';
import { openPaywall } from '../components/feedback/paywall';
import type { ProFeature } from '../domain/pro/access';
import { useStores } from './useStores';

export function useIsPro(): boolean {
  return useStore(useStores().pro, state => state.isPro);
}

/**
 * True at once for Pro, and for null, which stands for something free. Otherwise it opens the
 * Paywall, and says when that is left whether the user now has Pro.
 */
export function useRequirePro(): (feature: ProFeature | null) => Promise<boolean> {
  const { pro } = useStores();
  return async feature => {
    if (feature && !pro.getState().isPro) {
      await openPaywall(feature);
      return pro.getState().isPro;
    }
    return true;
  };
}
