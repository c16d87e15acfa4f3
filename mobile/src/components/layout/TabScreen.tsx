import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import Text from '../Text';
import Screen from './Screen';
import { useTabBarLayout } from './useTabBarLayout';

interface TabScreenProps {
  title: string;
  /** Stands opposite the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A tab's black page, which scrolls clear of the tab bar. */
export default function TabScreen({ title, accessory, children }: TabScreenProps): ReactElement {
  const { clearance } = useTabBarLayout();
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  return (
    <Screen>
      <ScrollView
        ref={scroller}
        contentContainerStyle={[styles.content, { paddingBottom: clearance + space.md }]}>
        <View style={styles.header}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.gutter },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
  },
  title: { flexGrow: 1 },
});
