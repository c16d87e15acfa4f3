import type { ReactElement } from 'react';
import Text from '../../components/Text';
import type { Attraction, Park } from '../../domain/places/places';
import { foldText } from '../../domain/search/fold';
import { useFormat } from '../../hooks/useFormat';

interface PlaceTitleProps {
  place: Park | Attraction;
  /** The small line above the name. */
  kind: string;
}

/** The name in both languages, since the signs in a park may be in either. */
export default function PlaceTitle({ place, kind }: PlaceTitleProps): ReactElement {
  const name = useFormat().name(place);
  const other = [place.name, place.nameJa].find(each => each && foldText(each) !== foldText(name));
  return (
    <>
      <Text variant="section" color="secondary">
        {kind}
      </Text>
      <Text role="heading" variant="title">
        {name}
      </Text>
      {other ? (
        <Text selectable variant="detail" color="secondary">
          {other}
        </Text>
      ) : null}
    </>
  );
}
