import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import ListRow from '../../components/ListRow';
import { useStores } from '../../hooks/useStores';

export default function FaultNotice(): ReactElement | null {
  const { t } = useTranslation();
  const faults = Object.values(useStore(useStores().faults));
  return faults.length === 0 ? null : (
    <ListRow
      icon="alert-circle-outline"
      highlight="danger"
      title={t('storage.faults', { count: faults.length })}
      subtitle={t(faults.includes('newer') ? 'storage.faultsNewer' : 'storage.faultsUnreadable')}
    />
  );
}
