import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import { totalsOf } from '../../domain/progress/totals';
import { levelOf, xpOf } from '../../domain/progress/xp';
import { useStores } from '../../hooks/useStores';
import { usePalette } from '../../theme/usePalette';

export default function LevelChip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const level = useStore(useStores().log, ({ ledger }) => levelOf(xpOf(totalsOf(ledger))));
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
