import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { totalsOf } from '../../domain/progress/totals';
import { levelOf, xpOf } from '../../domain/progress/xp';
import { useLedger } from '../../hooks/useLog';
import { usePalette } from '../../theme/usePalette';

export default function LevelChip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const level = levelOf(xpOf(totalsOf(useLedger())));
  return (
    <Button
      compact
      kind="outline"
      label={t('units.level', { level })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
      style={{ borderColor: usePalette().accent }}
    />
  );
}
