import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/feedback/overlays';
import { showToast } from '../../components/feedback/toast';
import { useStores } from '../../hooks/useStores';
import { useSignIn } from '../account/useSignIn';

/** Sign-in is a screen, which the Paywall and any sheet beneath it would cover. */
function withOverlaysAside<T>(work: () => Promise<T>): Promise<T> {
  const aside = useOverlays.getState().stack;
  useOverlays.setState({ stack: [] });
  return work().finally(() =>
    useOverlays.setState(({ stack }) => ({ stack: [...aside, ...stack] })),
  );
}

/** Asks for sign-in if need be, then restores purchases and says what came of it. */
export function useRestore(): () => Promise<void> {
  const { t } = useTranslation();
  const { pro, session } = useStores();
  const signIn = useSignIn();
  return async () => {
    const needsSignIn = pro.canPurchase && !session.getState().account;
    if (!needsSignIn || (await withOverlaysAside(signIn))) {
      const isFound = await pro.restore();
      showToast({
        message: t(isFound ? 'pro.restored' : 'pro.nothingToRestore'),
        isError: !isFound,
      });
    }
  };
}
