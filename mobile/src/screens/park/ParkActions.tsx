import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import ProLock from '../../components/ProLock';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import type { Park } from '../../domain/places/places';
import { useActiveVisit } from '../../hooks/useLog';
import { useRequirePro } from '../../hooks/usePro';
import { surfaces } from '../../theme/palette';
import { radius, size, space } from '../../theme/tokens';
import { useCheckIn } from '../checkIn/useCheckIn';

interface ParkActionsProps {
  park: Park;
}

/** Stays under the thumb, however far the list is scrolled. */
export default function ParkActions({ park }: ParkActionsProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const active = useActiveVisit();
  const checkIn = useCheckIn();
  const requirePro = useRequirePro();
  const isHere = active?.parkId === park.id;

  async function handleEnter(): Promise<void> {
    const visitId = isHere ? active.id : await checkIn(park);
    if (visitId) {
      navigation.navigate('VisitDetail', { visitId });
    }
  }

  async function handleAddPast(): Promise<void> {
    if (await requirePro('backfill')) {
      navigation.navigate('PastVisitForm', { parkId: park.id });
    }
  }

  return (
    <View style={[styles.actions, { marginBottom: insets.bottom }]}>
      <Touchable onPress={handleAddPast} style={styles.past}>
        <Text variant="label" centered maxFontSizeMultiplier={1.5} style={styles.label}>
          {t('park.addPastVisit')}
        </Text>
        <ProLock compact />
      </Touchable>
      {(isHere || !park.closed) && (
        <Button
          label={t(isHere ? 'park.openVisit' : 'checkIn.action')}
          onPress={handleEnter}
          style={styles.enter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: surfaces.light.card,
  },
  past: {
    flex: 1,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: surfaces.light.text,
  },
  label: { flexShrink: 1 },
  enter: { minWidth: '48%', maxWidth: '60%', paddingHorizontal: space.sm },
});
