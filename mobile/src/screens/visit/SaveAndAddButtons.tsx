import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { space } from '../../theme/tokens';

interface SaveAndAddButtonsProps {
  onSave: () => Promise<void>;
  onSaveAndAdd: () => Promise<void>;
}

/** The footer of a form for what is logged afterwards, which comes in runs. */
export default function SaveAndAddButtons({
  onSave,
  onSaveAndAdd,
}: SaveAndAddButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <Button
        kind="outline"
        label={t('pastVisit.saveAndAdd')}
        onPress={onSaveAndAdd}
        style={styles.another}
      />
      <Button label={t('common.save')} onPress={onSave} style={styles.save} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  another: { flexShrink: 1 },
  save: { flexGrow: 1, minWidth: 72 },
});
