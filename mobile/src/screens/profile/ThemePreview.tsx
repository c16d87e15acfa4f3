import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ProgressBar from '../../components/ProgressBar';
import Surface from '../../components/Surface';
import Text from '../../components/Text';
import { BADGES } from '../../domain/badges/badges';
import { radius, space } from '../../theme/tokens';
import BadgeArt from '../badges/BadgeArt';

interface ThemePreviewProps {
  name: string;
}

const SAMPLES = BADGES.filter(({ id }) => id === 'bigWheel' || id === 'topOfJapan');

/** The accent as the app uses it, on the black ground and on a white ticket. */
export default function ThemePreview({ name }: ThemePreviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Surface tone="dark" aria-hidden style={styles.ground}>
      <View style={styles.line}>
        <Text variant="heading" color="accent" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {SAMPLES.map(badge => (
          <BadgeArt key={badge.id} badge={badge} isEarned size={48} />
        ))}
      </View>
      <Surface tone="light" style={styles.ticket}>
        <Text variant="section" color="accent" maxFontSizeMultiplier={1.2}>
          {t('home.inThePark', { number: 1 })}
        </Text>
        <ProgressBar fraction={0.7} label={name} />
      </Surface>
    </Surface>
  );
}

const styles = StyleSheet.create({
  ground: {
    gap: space.md,
    marginHorizontal: space.gutter,
    marginVertical: space.sm,
    padding: space.lg,
    borderRadius: radius.sheet,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flex: 1 },
  ticket: { gap: 6, padding: space.md, paddingTop: 10, borderRadius: radius.control },
});
