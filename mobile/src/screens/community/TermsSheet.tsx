import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Sheet from '../../components/feedback/Sheet';
import IconDisc from '../../components/IconDisc';
import Text from '../../components/Text';
import { space } from '../../theme/tokens';

interface TermsSheetProps {
  onAnswer: (isAccepted: boolean) => void;
}

const TERMS = [
  ['choice', 'gesture-tap'],
  ['seen', 'earth'],
  ['later', 'weather-night'],
  ['rules', 'hand-heart-outline'],
] as const;

/** What the user agrees to by turning photo sharing on. */
export default function TermsSheet({ onAnswer }: TermsSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('sharing.termsTitle')}
      onClose={() => onAnswer(false)}
      footer={<Button label={t('sharing.agree')} onPress={() => onAnswer(true)} />}>
      {TERMS.map(([term, icon]) => (
        <View key={term} style={styles.term}>
          <IconDisc icon={icon} />
          <View style={styles.words}>
            <Text variant="strong">{t(`sharing.terms.${term}`)}</Text>
            <Text variant="detail" color="secondary">
              {t(`sharing.terms.${term}Hint`)}
            </Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  term: { flexDirection: 'row', gap: space.md, paddingBottom: space.xs },
  words: { flex: 1, gap: 2 },
});
