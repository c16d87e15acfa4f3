import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { size, space } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import Text from './Text';
import Touchable from './Touchable';

interface TabsProps<T> {
  /** `count` is how much on a tab needs attention. */
  tabs: { value: T; label: string; count?: number }[];
  current: T;
  onChange: (value: T) => void;
}

/** Switches between the pages of one screen. Tabs that don't fit wrap, so none is out of sight. */
export default function Tabs<T extends string>({
  tabs,
  current,
  onChange,
}: TabsProps<T>): ReactElement {
  const format = useFormat();
  const palette = usePalette();
  return (
    <View role="tablist" style={[styles.tabs, { backgroundColor: palette.card }]}>
      {tabs.map(({ value, label, count }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === current}
          onPress={() => onChange(value)}
          style={[styles.tab, value === current && { backgroundColor: palette.inverse }]}>
          <Text variant="label" color={value === current ? 'ground' : 'text'}>
            {label}
          </Text>
          {count ? (
            <Text variant="label" color={value === current ? 'ground' : 'accent'}>
              {format.number(count)}
            </Text>
          ) : null}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: size.touch / 2 },
  tab: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: size.touch / 2,
  },
});
