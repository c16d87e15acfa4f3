import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import ProLock from '../../components/ProLock';
import { useIsPro, useRequirePro } from '../../hooks/usePro';

export default function AddPastVisitRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const requirePro = useRequirePro();

  async function handlePress(): Promise<void> {
    if (await requirePro('backfill')) {
      navigation.navigate('PastVisitForm', {});
    }
  }

  return (
    <ListRow
      icon="calendar-plus"
      title={t('pastVisit.title')}
      detail={!isPro && <ProLock />}
      onPress={handlePress}
    />
  );
}
