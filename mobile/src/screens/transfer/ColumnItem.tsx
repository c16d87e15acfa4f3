import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Card from '../../components/Card';
import { choose } from '../../components/feedback/choose';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { ROLES, type Role } from '../../domain/transfer/headings';
import type { Column } from '../../domain/transfer/layout';
import { useFormat } from '../../hooks/useFormat';
import { useStores } from '../../hooks/useStores';
import { UNKNOWN } from '../../locales/format';
import { space } from '../../theme/tokens';

interface ColumnItemProps {
  column: Column;
  index: number;
}

const SAMPLES_SHOWN = 4;
/** With less room than this, the role goes under the heading. */
const TEXTS_WIDTH = 110;

export default function ColumnItem({ column, index }: ColumnItemProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { importer } = useStores();
  const { fontScale } = useWindowDimensions();
  const name = column.heading || t('import.column', { number: index + 1 });
  const labelOf = (role: Role | null): string => t(role ? `columns.${role}` : 'import.ignored');

  async function handlePress(): Promise<void> {
    const role = await choose(
      t('import.whichRole', { name }),
      [null, ...ROLES].map(value => ({
        value,
        label: labelOf(value),
        selected: value === column.role,
      })),
    );
    if (role !== undefined) {
      await importer.setRole(index, role);
    }
  }

  return (
    <Touchable onPress={handlePress}>
      <Card style={styles.card}>
        <View style={[styles.texts, { flexBasis: TEXTS_WIDTH * fontScale }]}>
          <Text variant="strong" color={column.role ? 'text' : 'secondary'} numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" color="secondary" numberOfLines={1}>
            {format.line(...column.samples.slice(0, SAMPLES_SHOWN)) || UNKNOWN}
          </Text>
        </View>
        <Tag label={labelOf(column.role)} color={column.role ? 'accent' : 'secondary'} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: space.md },
  texts: { flexGrow: 1, flexShrink: 1 },
});
