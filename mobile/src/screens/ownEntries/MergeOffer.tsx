import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChipRow from '../../components/ChipRow';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';
import { useMerge } from './useMerge';

/** Shown once the catalog lists what looks like one of the user's own entries. */
export default function MergeOffer(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const { mergeOffer } = useStores();
  const { offer } = useStore(mergeOffer);
  const merge = useMerge();
  if (!offer) {
    return null;
  }
  const { entry, target } = offer;
  return (
    <Card>
      <View>
        <Text variant="section" color="accent">
          {'parkId' in target ? format.name(places.park(target.parkId)) : format.region(target)}
        </Text>
        <Text role="heading" variant="button">
          {t('ownEntries.offerTitle', { target: format.name(target) })}
        </Text>
        <Text variant="detail" color="secondary">
          {t('ownEntries.offerHint', { name: entry.name })}
        </Text>
      </View>
      <ChipRow>
        <Button compact label={t('ownEntries.confirm')} onPress={() => merge(offer)} />
        <Button
          compact
          kind="plain"
          label={t('ownEntries.decline')}
          onPress={() => mergeOffer.decline(offer)}
        />
      </ChipRow>
    </Card>
  );
}
