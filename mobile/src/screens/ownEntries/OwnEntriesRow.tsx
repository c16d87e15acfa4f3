import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';

export default function OwnEntriesRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="map-marker-plus-outline"
      title={t('ownEntries.title')}
      subtitle={t('ownEntries.rowHint')}
      onPress={() => navigation.navigate('OwnEntries')}
    />
  );
}
