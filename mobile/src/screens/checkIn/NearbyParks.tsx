import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import Icon from '../../components/Icon';
import Section from '../../components/layout/Section';
import Text from '../../components/Text';
import type { Park } from '../../domain/places/places';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import ParkRow from './ParkRow';
import type { Nearby } from './useNearby';

interface NearbyParksProps {
  nearby: Nearby;
  onChoose: (park: Park) => unknown;
}

export default function NearbyParks({ nearby, onChoose }: NearbyParksProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useStores();
  const { status, parks, retry } = nearby;

  if (status === 'found') {
    return (
      <Section title={t('parkPicker.nearby')}>
        {parks.map(({ park, km }) => (
          <ParkRow key={park.id} park={park} km={km} onChoose={onChoose} />
        ))}
      </Section>
    );
  }
  const hasFailed = status === 'refused' || status === 'noFix';
  return (
    <Card>
      <View style={styles.hint}>
        <Icon
          name={hasFailed ? 'map-marker-off-outline' : 'map-marker-radius-outline'}
          color="secondary"
        />
        <Text variant="detail" color="secondary" style={styles.text}>
          {t(`parkPicker.${status}`)}
        </Text>
      </View>
      {hasFailed && (
        <ChipRow>
          {status === 'refused' && (
            <Chip label={t('common.openSettings')} onPress={() => device.openSettings()} />
          )}
          <Chip label={t('common.retry')} onPress={retry} />
        </ChipRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
