import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { radius, size, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

export type Tab = 'questions' | 'rides' | 'columns' | 'faults';

interface PreviewTabsProps {
  tabs: Tab[];
  current: Tab;
  /** How much on a tab needs attention. */
  counts: Partial<Record<Tab, number>>;
  onChange: (tab: Tab) => void;
}

export default function PreviewTabs({
  tabs,
  current,
  counts,
  onChange,
}: PreviewTabsProps): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const palette = usePalette();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.tabs, { backgroundColor: palette.card }]}>
      {tabs.map(tab => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === current}
          onPress={() => onChange(tab)}
          style={[styles.tab, tab === current && { backgroundColor: palette.inverse }]}>
          <Text variant="label" color={tab === current ? 'ground' : 'text'}>
            {t(`import.tabs.${tab}`)}
          </Text>
          {counts[tab] ? (
            <Text variant="label" color={tab === current ? 'ground' : 'accent'}>
              {number(counts[tab])}
            </Text>
          ) : null}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1, borderRadius: radius.pill },
  tab: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
});
