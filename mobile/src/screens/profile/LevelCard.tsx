import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ProgressBar from '../../components/ProgressBar';
import Surface from '../../components/Surface';
import Text from '../../components/Text';
import { totalsOf } from '../../domain/progress/totals';
import { levelOf, xpForLevel, xpOf } from '../../domain/progress/xp';
import { useLedger } from '../../hooks/useLog';
import { radius, space } from '../../theme/tokens';

export default function LevelCard(): ReactElement {
  const { t } = useTranslation();
  const xp = xpOf(totalsOf(useLedger()));
  const level = levelOf(xp);
  const [from, to] = [xpForLevel(level), xpForLevel(level + 1)];
  const toGo = t('profile.toNextLevel', { xp: to - xp, level: level + 1 });
  return (
    <Surface tone="light" style={styles.card}>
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
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.gutter, borderRadius: radius.sheet },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
