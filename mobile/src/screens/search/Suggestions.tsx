import { useScrollToTop } from '@react-navigation/native';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import AdSlot from '../../components/AdSlot';
import Button from '../../components/Button';
import Section from '../../components/layout/Section';
import { useTabBarLayout } from '../../components/layout/useTabBarLayout';
import { NO_FILTERS, type Filters } from '../../domain/explore/filters';
import { nearlyCompletePrefectures, suggestParks } from '../../domain/explore/suggestions';
import { JAPAN } from '../../domain/places/places';
import { completionOf, WORLD, type Scope } from '../../domain/progress/completion';
import { useVisitCounts } from '../../hooks/useExplored';
import { useFormat } from '../../hooks/useFormat';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import ParkLink from '../park/ParkLink';
import CompletionLink from './CompletionLink';

interface SuggestionsProps {
  onFilter: (filters: Filters) => void;
}

/** What Search shows before anything is typed: where to go next. */
function Suggestions({ onFilter }: SuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { clearance } = useTabBarLayout();
  const { catalog, places } = useStore(useStores().catalog);
  const visits = useVisitCounts();
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);

  const prefectures = nearlyCompletePrefectures(catalog.parks, visits);
  const { around, largest } = suggestParks(places, visits);
  const handleShowLeft = (scope: Scope): void => onFilter({ ...NO_FILTERS, scope, visited: false });

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={[styles.content, { paddingBottom: clearance + space.md }]}>
      <CompletionLink
        title={t('search.inJapan')}
        completion={completionOf(catalog.parks, visits, JAPAN.country)}
        onPress={() => handleShowLeft(JAPAN.country)}
      />
      {prefectures.length > 0 && (
        <Section title={t('search.nearlyComplete')}>
          {prefectures.map(({ region, ...completion }) => (
            <CompletionLink
              key={region}
              title={format.region({ country: JAPAN.country, region })}
              completion={completion}
              onPress={() => handleShowLeft(region)}
            />
          ))}
        </Section>
      )}
      {around && (
        <Section title={t('search.around', { park: format.name(around.park) })}>
          {around.nearby.map(({ park, km }) => (
            <ParkLink
              key={park.id}
              park={park}
              subtitle={format.line(format.region(park), `${format.number(km)} km`)}
            />
          ))}
        </Section>
      )}
      {largest.length > 0 && (
        <Section title={t('search.largest')}>
          {largest.map(park => (
            <ParkLink key={park.id} park={park} subtitle={format.region(park)} />
          ))}
          <Button
            kind="outline"
            label={t('search.allUnvisited')}
            onPress={() => handleShowLeft(WORLD)}
          />
        </Section>
      )}
      <AdSlot />
    </ScrollView>
  );
}

export default memo(Suggestions);

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.gutter },
});
