import { useNavigation } from '@react-navigation/native';
import { maxBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChartSurface from '../../components/charts/ChartSurface';
import { MAP_SIDE, prefectureAt, PREFECTURES } from '../../components/charts/prefectures';
import PrefectureShapes, { strengthOf } from '../../components/charts/PrefectureShapes';
import Text from '../../components/Text';
import { completionByPrefecture, completionOf } from '../../domain/progress/completion';
import type { Ledger } from '../../domain/progress/ledger';
import { space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import CardLink from './CardLink';
import StatCard from './StatCard';
import { useCompletion } from './useCompletion';

interface PrefectureCardProps {
  ledger: Ledger;
  note?: string;
}

const TOKYO = 'JP-13';

export default function PrefectureCard({ ledger, note }: PrefectureCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accent, border, card, text } = usePalette();
  const { parks, nameOf, fractionOf } = useCompletion();
  const [tapped, setTapped] = useState<string>();
  const progress = completionByPrefecture(parks, ledger.parks);
  const visited = Object.keys(progress).filter(code => progress[code].visited > 0);
  const scope = tapped ?? maxBy(visited, code => progress[code].visited) ?? TOKYO;
  const reading = {
    name: nameOf(scope),
    value: fractionOf(completionOf(parks, ledger.parks, scope)),
  };
  const legend = [
    { label: t('completion.all'), look: { backgroundColor: accent } },
    { label: t('completion.some'), look: { backgroundColor: accent, opacity: strengthOf(0.5) } },
    { label: t('completion.none'), look: { backgroundColor: border } },
  ];

  return (
    <StatCard
      title={t('completion.prefectures')}
      figure={`${visited.length} / ${PREFECTURES.length}`}
      note={note}>
      <View>
        <ChartSurface
          title={t('completion.map')}
          count={PREFECTURES.length}
          chosen={PREFECTURES.findIndex(({ code }) => code === scope)}
          reading={reading}
          markAt={(x, y, side) => prefectureAt((x * MAP_SIDE) / side, (y * MAP_SIDE) / side)}
          onChoose={index => setTapped(PREFECTURES[index].code)}
          style={styles.map}>
          {side => (
            <PrefectureShapes
              side={side}
              progress={progress}
              outlined={scope}
              colors={{ land: border, visited: accent, sea: card, outline: text }}
            />
          )}
        </ChartSurface>
        <View aria-hidden style={styles.legend}>
          {legend.map(({ label, look }) => (
            <View key={label} style={styles.entry}>
              <View style={[styles.swatch, look]} />
              <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <CardLink
        label={reading.name}
        figure={reading.value}
        onPress={() => navigation.navigate('RemainingParks', { scope })}
      />
    </StatCard>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 1 },
  legend: { position: 'absolute', top: space.xs, gap: 6, pointerEvents: 'none' },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
