import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showUndo } from '../../components/feedback/toast';
import type { IconName } from '../../components/Icon';
import IconDisc from '../../components/IconDisc';
import { RECORD_ICONS } from '../../components/icons';
import Spinner from '../../components/Spinner';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import type { Instant } from '../../domain/time';
import { useStores } from '../../hooks/useStores';
import { useAddPhotos } from '../photos/useAddPhotos';
import { useGuardedEdit } from './useGuardedEdit';

interface QuickActionsProps {
  visitId: string;
  entryAt: Instant;
  isActive: boolean;
}

interface Action {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  isBusy?: boolean;
}

const DISC = 48;

function QuickActions({ visitId, entryAt, isActive }: QuickActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { visits } = useStores();
  const { addPhotos, isPicking } = useAddPhotos(visitId);
  const guarded = useGuardedEdit({ entryAt });

  async function handleCheckOut(): Promise<void> {
    await visits.checkOut(visitId);
    navigation.navigate('VisitDetail', { visitId });
    showUndo(t('visit.checkedOut'), () => visits.undoCheckOut(visitId));
  }

  const actions: Action[] = [
    {
      label: t('visit.ride'),
      icon: RECORD_ICONS.ride,
      onPress: () => navigation.navigate('RideForm', { visitId }),
    },
    {
      label: t('visit.meal'),
      icon: RECORD_ICONS.meal,
      onPress: () => navigation.navigate('MealForm', { visitId }),
    },
    { label: t('visit.photo'), icon: RECORD_ICONS.photos, onPress: addPhotos, isBusy: isPicking },
    {
      label: t('visit.note'),
      icon: RECORD_ICONS.note,
      onPress: () => navigation.navigate('NoteForm', { visitId }),
    },
  ];
  if (isActive) {
    actions.push({ label: t('visit.checkOut'), icon: 'exit-run', onPress: handleCheckOut });
  }

  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, onPress, isBusy }, index) => (
        <Touchable key={icon} aria-label={label} onPress={guarded(onPress)} style={styles.action}>
          <View style={styles.disc}>
            {isBusy ? (
              <Spinner />
            ) : (
              <IconDisc icon={icon} kind={index === 0 ? 'primary' : 'soft'} size={DISC} />
            )}
          </View>
          <Text variant="caption" centered maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export default memo(QuickActions);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', gap: 6 },
  disc: { height: DISC, justifyContent: 'center' },
});
