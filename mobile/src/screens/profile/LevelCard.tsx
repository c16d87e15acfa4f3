import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ProgressBar from '../../components/ProgressBar';
import Surface from '../../components/Surface';
import TearLine from '../../components/TearLine';
import Text from '../../components/Text';
import { totalsOf } from '../../domain/progress/totals';
import { levelOf, xpForLevel, xpOf } from '../../domain/progress/xp';
import { useLedger } from '../../hooks/useLog';
import { radius, space } from '../../theme/tokens';
import XpSources from './XpSources';

export default function LevelCard(): ReactElement {
  const { t } = useTranslation();
  const totals = totalsOf(useLedger());
  const xp = xpOf(totals);
  const level = levelOf(xp);
  const [from, to] = [xpForLevel(level), xpForLevel(level + 1)];
  const toGo = t('profile.toNextLevel', { xp: to - xp, level: level + 1 });
  return (
    <Surface tone="light" style={styles.card}>
      <View style={styles.face}>
        <View style={styles.line}>
          <Text variant="title">{t('units.level', { level })}</Text>
          <Text variant="button" color="accent">
            {t('units.xp', { xp })}
          </Text>
        </View>
        <ProgressBar fraction={(xp - from) / (to - from)} label={toGo} />
        <Text variant="detail" color="secondary">
          {toGo}
        </Text>
      </View>
      <TearLine />
      <XpSources totals={totals} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.gutter, borderRadius: radius.sheet },
  face: { gap: space.sm, paddingHorizontal: space.gutter },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
