import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import Section from '../../components/layout/Section';
import { commonAttractionsAt, type CommonAttraction } from '../../domain/places/commonAttractions';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';

interface CommonAttractionsProps {
  parkId: string;
  onAdd?: (attractionId: string) => void;
}

/** At a park that lists no attraction: the usual ones, each a tap from being the user's own. */
export default function CommonAttractions({
  parkId,
  onAdd,
}: CommonAttractionsProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { catalog } = useStores();
  const places = usePlaces();
  const offered = commonAttractionsAt(places.park(parkId), places.attractionsOf(parkId));

  async function handleAdd(common: CommonAttraction): Promise<void> {
    const id = await catalog.addAttraction(parkId, {
      name: format.name(common),
      genre: common.genre,
    });
    onAdd?.(id);
  }

  return offered.length === 0 ? null : (
    <Section title={t('park.common')}>
      <ChipRow>
        {offered.map(common => (
          <Chip
            key={common.name}
            icon="plus"
            label={format.name(common)}
            onPress={() => handleAdd(common)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
