import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import SwitchRow from '../../components/forms/SwitchRow';
import ListRow from '../../components/ListRow';
import ProLock from '../../components/ProLock';
import { useIsPro, useRequirePro } from '../../hooks/usePro';
import { useStores } from '../../hooks/useStores';

interface RiddenBeforeProps {
  attractionId: string;
  isLogged: boolean;
}

/** For a ride from before the log began. One that is logged is a credit already. */
export default function RiddenBefore({
  attractionId,
  isLogged,
}: RiddenBeforeProps): ReactElement | null {
  const { t } = useTranslation();
  const { credits, setRiddenBefore } = useStores();
  const isMarked = useStore(credits, marks => attractionId in marks);
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  if (isLogged && !isMarked) {
    return null;
  }

  async function handleUnlock(): Promise<void> {
    if (await requirePro('riddenBefore')) {
      await setRiddenBefore(attractionId, true);
    }
  }

  const row = { title: t('attraction.riddenBefore'), subtitle: t('attraction.riddenBeforeHint') };
  return isPro ? (
    <SwitchRow
      {...row}
      icon="history"
      value={isMarked}
      onChange={value => setRiddenBefore(attractionId, value)}
    />
  ) : (
    <ListRow
      {...row}
      icon={isMarked ? 'check-circle' : 'history'}
      highlight={isMarked ? 'accent' : undefined}
      detail={<ProLock />}
      onPress={handleUnlock}
    />
  );
}
