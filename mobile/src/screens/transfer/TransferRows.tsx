import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';

export default function TransferRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        icon="table-arrow-right"
        title={t('export.title')}
        subtitle={t('export.rowHint')}
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        icon="table-arrow-left"
        title={t('import.row')}
        subtitle={t('import.rowHint')}
        onPress={() => navigation.navigate('Import')}
      />
    </>
  );
}
