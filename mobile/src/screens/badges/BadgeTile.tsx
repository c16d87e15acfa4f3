import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { present } from '../../components/feedback/overlays';
import ProgressBar from '../../components/ProgressBar';
import ProLock from '../../components/ProLock';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import type { BadgeProgress } from '../../domain/badges/progress';
import { usePhoneDate } from '../../hooks/usePhoneDate';
import { useIsPro } from '../../hooks/usePro';
import { space } from '../../theme/tokens';
import BadgeArt from './BadgeArt';
import BadgeSheet from './BadgeSheet';

function presentBadge(progress: BadgeProgress): Promise<void> {
  return present(close => <BadgeSheet {...progress} onClose={close} />);
}

function BadgeTile(progress: BadgeProgress): ReactElement {
  const { t } = useTranslation();
  const dateOf = usePhoneDate();
  const { badge, earnedAt, reached } = progress;
  const { id, conditionType, threshold, proOnly } = badge;
  const fraction = t('badges.fraction', { reached, total: threshold });
  const title = t(`badges.titles.${id}`);
  const caption = earnedAt
    ? dateOf(earnedAt)
    : t(`badges.goals.${conditionType}`, { count: threshold });
  const isLocked = !useIsPro() && proOnly && !earnedAt;
  return (
    <Touchable
      aria-label={compact([title, caption, !earnedAt && fraction, isLocked && t('pro.lock')]).join(
        ', ',
      )}
      onPress={() => presentBadge(progress)}
      style={styles.tile}>
      <View aria-hidden style={styles.art}>
        <BadgeArt badge={badge} isEarned={earnedAt !== null} size={80} />
        {isLocked && <ProLock compact style={styles.lock} />}
      </View>
      <Text variant="caption" centered>
        {title}
      </Text>
      <Text variant="detail" color="secondary" centered style={styles.small}>
        {caption}
      </Text>
      {!earnedAt && (
        <View aria-hidden style={styles.bar}>
          <ProgressBar fraction={reached / threshold} label={fraction} />
        </View>
      )}
    </Touchable>
  );
}

export default memo(BadgeTile);

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 2, paddingHorizontal: 2 },
  art: { marginBottom: space.xs },
  lock: { position: 'absolute', right: -2, bottom: 2 },
  small: { fontSize: 12, lineHeight: 16 },
  bar: { width: 64, marginTop: 'auto', paddingTop: space.xs },
});
