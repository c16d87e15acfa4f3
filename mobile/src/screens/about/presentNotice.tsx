import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { present } from '../../components/feedback/overlays';
import Sheet from '../../components/feedback/Sheet';
import Text from '../../components/Text';
import { i18n } from '../../locales/i18n';
import { space } from '../../theme/tokens';

/** A sheet, so that it opens over the Paywall as well as from About, with no connection. */
export function presentNotice(notice: 'privacy' | 'terms'): Promise<void> {
  const parts = Object.values(i18n.t(`notices.${notice}.parts`, { returnObjects: true }));
  return present(close => (
    <Sheet title={i18n.t(`notices.${notice}.title`)} onClose={close}>
      {parts.map(({ heading, text }) => (
        <View key={heading} style={styles.part}>
          <Text role="heading" variant="strong">
            {heading}
          </Text>
          <Text variant="detail" color="secondary">
            {text}
          </Text>
        </View>
      ))}
      <Button kind="outline" label={i18n.t('common.done')} onPress={close} />
    </Sheet>
  ));
}

const styles = StyleSheet.create({
  part: { gap: space.xs, paddingBottom: space.sm },
});
