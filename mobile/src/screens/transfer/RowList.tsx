import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';

interface RowListProps<T> {
  header: ReactNode;
  footer?: ReactNode;
  items: readonly T[];
  renderItem: (item: T, index: number) => ReactNode;
}

/** FlashList lays out every item that it is given at once, which a lifetime's rides would stall. */
const PAGE = 500;

/** Any number of rows, which scroll with their header. */
export default function RowList<T>({
  header,
  footer,
  items,
  renderItem,
}: RowListProps<T>): ReactElement {
  const [length, setLength] = useState(PAGE);
  const data = useMemo(() => items.slice(0, length), [items, length]);
  return (
    <FlashList
      tabIndex={0}
      data={data}
      onEndReached={() => setLength(data.length + PAGE)}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={[styles.item, styles.header]}>{header}</View>}
      ListFooterComponent={<View style={styles.item}>{footer}</View>}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.sm },
  item: { gap: 10, paddingHorizontal: space.gutter, paddingBottom: 10 },
});
