import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { present } from '../../components/feedback/overlays';
import { showToast } from '../../components/feedback/toast';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import AddAttractionSheet from '../ride/AddAttractionSheet';
import CommonAttractions from './CommonAttractions';

interface LineUpFooterProps {
  parkId: string;
  isEmpty: boolean;
}

/** The ways to add what the catalog lacks. */
export default function LineUpFooter({ parkId, isEmpty }: LineUpFooterProps): ReactElement {
  const { t } = useTranslation();
  const { catalog } = useStores();

  // The new row may land out of sight, among the others of its genre.
  function handleAdded(id?: string): void {
    if (id) {
      const { name } = catalog.getState().places.attraction(id);
      showToast({ message: t('park.added', { name }) });
    }
  }

  async function handleAdd(): Promise<void> {
    handleAdded(
      await present<string>(close => (
        <AddAttractionSheet parkId={parkId} name="" onClose={close} />
      )),
    );
  }

  return (
    <View style={styles.footer}>
      {isEmpty && <Text color="secondary">{t('rideForm.noneListed')}</Text>}
      <CommonAttractions parkId={parkId} onAdd={handleAdded} />
      <ListRow
        icon="plus"
        title={t('rideForm.add')}
        subtitle={t('parkPicker.addHint')}
        onPress={handleAdd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.sm },
});
