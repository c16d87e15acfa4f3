import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import IconButton from '../IconButton';
import Text from '../Text';

interface SheetHeaderProps {
  title: string;
  onClose: () => void;
}

export default function SheetHeader({ title, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" kind="soft" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.gutter,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
});
