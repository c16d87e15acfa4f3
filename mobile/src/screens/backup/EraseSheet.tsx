import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Sheet from '../../components/feedback/Sheet';
import IconDisc from '../../components/IconDisc';
import Text from '../../components/Text';
import { space } from '../../theme/tokens';

export type EraseChoice = 'backUp' | 'erase';

interface EraseSheetProps {
  onClose: (choice?: EraseChoice) => void;
}

const FACTS = [
  ['goes', 'trash-can-outline'],
  ['account', 'logout'],
  ['stays', 'check'],
] as const;

export default function EraseSheet({ onClose }: EraseSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('erase.action')}
      onClose={() => onClose()}
      footer={
        <View style={styles.buttons}>
          <Button kind="outline" label={t('erase.backUpFirst')} onPress={() => onClose('backUp')} />
          <Button kind="danger" label={t('erase.action')} onPress={() => onClose('erase')} />
        </View>
      }>
      {FACTS.map(([fact, icon]) => (
        <View key={fact} style={styles.fact}>
          <IconDisc icon={icon} size={36} />
          <Text variant="detail" style={styles.text}>
            {t(`erase.${fact}`)}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
  buttons: { gap: space.sm },
});
