import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import IconDisc from '../../components/IconDisc';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { ALL_TIME, type Period } from '../../domain/stats/period';
import { FESTIVE, SCHEMES } from '../../theme/artwork';
import { radius, space } from '../../theme/tokens';
import Cloud from '../share/art/Cloud';
import Coaster from '../share/art/Coaster';
import FerrisWheel from '../share/art/FerrisWheel';
import { usePeriodName } from '../stats/usePeriodName';

interface WrappedBannerProps {
  period: Period;
  large?: boolean;
  onPress: () => void;
}

const { ground, soft, ink, pop, deep } = SCHEMES.blue;

export default function WrappedBanner({
  period,
  large,
  onPress,
}: WrappedBannerProps): ReactElement {
  const { t } = useTranslation();
  const periodName = usePeriodName();
  const [title, hint] =
    period === ALL_TIME
      ? [t('wrapped.title'), t('wrapped.chooseHint')]
      : [t('wrapped.yours', { period: periodName(period) }), t('wrapped.playHint')];
  const height = large ? 220 : 96;
  return (
    <Touchable onPress={onPress} style={styles.banner}>
      <View style={{ aspectRatio: 360 / height }}>
        <Svg width="100%" height="100%" viewBox={`0 ${-height} 360 ${height}`}>
          <Cloud x={large ? 120 : 20} y={48 - height} scale={large ? 0.9 : 0.6} />
          <Coaster
            x={large ? -10 : 76}
            y={2}
            scale={large ? 0.62 : 0.36}
            track={ink}
            supports={soft}
            train={pop}
          />
          <FerrisWheel
            x={large ? 300 : 292}
            y={large ? -104 : -14}
            scale={large ? 0.78 : 0.66}
            steel={ink}
            sky={ground}
            gondolas={FESTIVE}
          />
        </Svg>
      </View>
      <View style={styles.foot}>
        <View style={styles.texts}>
          <Text variant="button">{title}</Text>
          <Text variant="detail">{hint}</Text>
        </View>
        <IconDisc icon="play" kind="primary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: ground },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: deep,
  },
  texts: { flex: 1 },
});
