import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Screen from '../../components/layout/Screen';
import Text from '../../components/Text';
import type { SignInIntent } from '../../domain/community/signIn';
import { space } from '../../theme/tokens';
import LandingArt from './LandingArt';

interface LandingProps {
  onChoose: (intent: SignInIntent) => void;
  onSkip: () => Promise<void>;
}

export default function Landing({ onChoose, onSkip }: LandingProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <View style={styles.bar}>
        <Text variant="heading">{t('common.appName')}</Text>
        <Chip label={t('signIn.skip')} trailingIcon="arrow-right" onPress={onSkip} />
      </View>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.page, { paddingBottom: bottom + space.md }]}>
        <LandingArt />
        <View style={styles.block}>
          <Text role="heading" variant="headline">
            {t('signIn.headline')}
          </Text>
          <Text variant="detail" color="secondary">
            {t('signIn.optional')}
          </Text>
        </View>
        <View style={[styles.block, styles.actions]}>
          <Button label={t('signIn.login')} onPress={() => onChoose('login')} />
          <Button
            kind="outline"
            label={t('signIn.register')}
            onPress={() => onChoose('register')}
          />
        </View>
        <Text variant="detail" color="secondary" style={[styles.block, styles.smallPrint]}>
          {`${t('signIn.noBackup')}\n${t('common.unofficial')}`}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  page: { flexGrow: 1 },
  block: { gap: space.sm, paddingHorizontal: space.gutter },
  actions: { gap: space.md, paddingTop: space.section, paddingBottom: space.lg },
  smallPrint: { fontSize: 12, lineHeight: 18 },
});
