import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon, { type IconName } from '../../components/Icon';
import Text from '../../components/Text';
import type { ProFeature } from '../../domain/pro/access';
import { space } from '../../theme/tokens';

interface BenefitsProps {
  /** Its line stands out. */
  wanted?: ProFeature;
}

type Benefit = Exclude<ProFeature, 'riddenBefore' | 'import'>;

const BENEFITS: { benefit: Benefit; icon: IconName; includes?: ProFeature[] }[] = [
  { benefit: 'history', icon: 'pencil-outline' },
  { benefit: 'backfill', icon: 'calendar-plus', includes: ['riddenBefore', 'import'] },
  { benefit: 'stats', icon: 'chart-box-outline' },
  { benefit: 'cards', icon: 'cards-outline' },
  { benefit: 'themes', icon: 'palette-outline' },
  { benefit: 'badges', icon: 'medal-outline' },
  { benefit: 'noAds', icon: 'advertisements-off' },
];

export default function Benefits({ wanted }: BenefitsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(({ benefit, icon, includes = [] }) => {
        const isWanted = [benefit, ...includes].some(feature => feature === wanted);
        return (
          <View key={benefit} role="listitem" style={styles.line}>
            <Icon name={icon} size={20} color={isWanted ? 'accent' : 'secondary'} />
            <Text
              variant={isWanted ? 'label' : 'detail'}
              color={isWanted ? 'accent' : 'text'}
              style={styles.text}>
              {t(`pro.benefits.${benefit}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
