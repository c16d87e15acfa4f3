import { useStores } from '../../hooks/useStores';
import { rootNavigation } from '../../navigation/stack';

function visitSignIn(): Promise<void> {
  return new Promise(resolve => {
    rootNavigation.navigate('SignIn');
    const stop = rootNavigation.addListener('state', () => {
      if (!rootNavigation.getRootState()?.routes.some(({ name }) => name === 'SignIn')) {
        stop();
        resolve();
      }
    });
  });
}

/** For what needs an account: opens Sign-in if need be, and says whether the user is signed in. */
export function useSignIn(): () => Promise<boolean> {
  const { session } = useStores();
  return async () => {
    if (!session.getState().account) {
      await visitSignIn();
    }
    return session.getState().account !== null;
  };
}
