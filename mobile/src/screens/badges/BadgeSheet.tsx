import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { openPaywall } from '../../components/feedback/paywall';
import Sheet from '../../components/feedback/Sheet';
import ProgressBar from '../../components/ProgressBar';
import Surface from '../../components/Surface';
import TearLine from '../../components/TearLine';
import Text from '../../components/Text';
import type { BadgeProgress } from '../../domain/badges/progress';
import { usePhoneDate } from '../../hooks/usePhoneDate';
import { useIsPro } from '../../hooks/usePro';
import { surfaces } from '../../theme/palette';
import { radius, space } from '../../theme/tokens';
import BadgeArt from './BadgeArt';

interface BadgeSheetProps extends BadgeProgress {
  onClose: () => void;
}

export default function BadgeSheet({
  badge,
  earnedAt,
  reached,
  onClose,
}: BadgeSheetProps): ReactElement {
  const { t } = useTranslation();
  const dateOf = usePhoneDate();
  const { id, conditionType, threshold, proOnly } = badge;
  const isLocked = !useIsPro() && proOnly && !earnedAt;
  const fraction = t('badges.fraction', { reached, total: threshold });

  function handleUnlock(): Promise<void> {
    onClose();
    return openPaywall('badges');
  }

  return (
    <Sheet
      title={t(`badges.titles.${id}`)}
      onClose={onClose}
      footer={isLocked && <Button icon="lock" label={t('badges.unlock')} onPress={handleUnlock} />}>
      <Surface tone="dark" style={styles.ticket}>
        <View style={styles.face}>
          <BadgeArt badge={badge} isEarned={earnedAt !== null} size={152} />
          <Text variant="strong" centered>
            {t(`badges.conditions.${conditionType}`, { count: threshold })}
          </Text>
        </View>
        <TearLine behind={surfaces.light.ground} />
        <View style={styles.stub}>
          <Text variant="label" color={earnedAt ? 'accent' : 'text'} centered>
            {earnedAt ? t('badges.earnedOn', { date: dateOf(earnedAt) }) : fraction}
          </Text>
          {!earnedAt && <ProgressBar fraction={reached / threshold} label={fraction} />}
        </View>
      </Surface>
      <Text variant="detail" color="secondary" centered>
        {t(`badges.counting.${conditionType}`)}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ticket: { borderRadius: radius.sheet, paddingVertical: space.gutter, gap: space.xs },
  face: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.gutter },
  stub: { gap: space.sm, paddingHorizontal: space.section },
});
