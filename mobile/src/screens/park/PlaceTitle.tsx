import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Text from '../../components/Text';
import type { Attraction, Park } from '../../domain/places/places';
import { foldText } from '../../domain/search/fold';
import { useFormat } from '../../hooks/useFormat';
import { fontFor, fonts } from '../../theme/fonts';
import { space, typeScale } from '../../theme/tokens';

interface PlaceTitleProps {
  place: Park | Attraction;
  /** The small line above the name. */
  kind: string;
}

/** About how wide a Latin letter is, beside a Japanese character. */
const LATIN_WIDTH = 0.55;

function titleWidthOf(name: string): number {
  const isLatin = fontFor(name, true) === fonts.latin.bold;
  return name.length * typeScale.title.fontSize * (isLatin ? LATIN_WIDTH : 1);
}

/** The name in both languages, since the signs in a park may be in either. */
export default function PlaceTitle({ place, kind }: PlaceTitleProps): ReactElement {
  const name = useFormat().name(place);
  const fitsOneLine = titleWidthOf(name) <= useWindowDimensions().width - 2 * space.gutter;
  const other = [place.name, place.nameJa].find(each => each && foldText(each) !== foldText(name));
  return (
    <>
      <Text variant="section" color="secondary">
        {kind}
      </Text>
      <Text role="heading" variant={fitsOneLine ? 'title' : 'headline'}>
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
