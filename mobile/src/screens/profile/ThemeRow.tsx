import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import ProLock from '../../components/ProLock';
import { useIsPro } from '../../hooks/usePro';
import { useThemeColor } from './useThemeColor';

export default function ThemeRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="palette-outline"
      title={t('themes.title')}
      subtitle={t(`themes.names.${useThemeColor()}`)}
      detail={useIsPro() ? <Icon name="circle" color="accent" /> : <ProLock />}
      onPress={() => navigation.navigate('ThemeColor')}
    />
  );
}
