import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { showUndo } from '../../components/feedback/toast';
import type { RecordKind } from '../../domain/visits/records';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';

interface RecordFormFooterProps {
  kind: RecordKind;
  /** The record being edited, which can also be deleted. */
  stored?: { id: string; visitId: string };
  onSave: () => Promise<unknown>;
  onDeleted: () => void;
}

export default function RecordFormFooter({
  kind,
  stored,
  onSave,
  onDeleted,
}: RecordFormFooterProps): ReactElement {
  const { t } = useTranslation();
  const { timeline } = useStores();

  async function handleDelete(visitId: string, id: string): Promise<void> {
    showUndo(t('record.deleted'), await timeline.remove(visitId, kind, id));
    onDeleted();
  }

  return (
    <View style={styles.row}>
      {stored && (
        <Button
          kind="plainDanger"
          label={t('common.delete')}
          onPress={() => handleDelete(stored.visitId, stored.id)}
        />
      )}
      <Button label={t('common.save')} onPress={onSave} style={styles.save} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  save: { flex: 1 },
});
