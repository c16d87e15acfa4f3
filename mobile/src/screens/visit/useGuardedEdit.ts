import { lockOnVisit } from '../../domain/pro/access';
import type { Visit } from '../../domain/visits/visit';
import { useRequirePro } from '../../hooks/usePro';

type Action = () => unknown;

/** Puts the Paywall before a way into editing a locked visit, and carries on if Pro is bought. */
export function useGuardedEdit(visit: Pick<Visit, 'entryAt'>): (edit: Action) => Action {
  const requirePro = useRequirePro();
  return edit => () => {
    const lock = lockOnVisit(visit, Date.now());
    return lock ? requirePro(lock).then(isAllowed => isAllowed && edit()) : edit();
  };
}
