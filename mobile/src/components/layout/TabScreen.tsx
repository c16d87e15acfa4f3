import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import Text from '../Text';
import Screen from './Screen';
import { useTabBarLayout } from './useTabBarLayout';

interface TabScreenProps {
  title: string;
  /** Stands opposite the title. */
  accessory?: ReactNode;
  /** Shares the title's place, for as long as that is in sight. */
  overTitle?: ReactNode;
  children: ReactNode;
}

/** A tab's black page, which scrolls clear of the tab bar. */
export default function TabScreen({
  title,
  accessory,
  overTitle,
  children,
}: TabScreenProps): ReactElement {
  const { clearance } = useTabBarLayout();
  const scroller = useRef<ScrollView>(null);
  const [isAtTop, setAtTop] = useState(true);
  useScrollToTop(scroller);
  return (
    <Screen>
      <ScrollView
        ref={scroller}
        onScroll={event => setAtTop(event.nativeEvent.contentOffset.y <= space.gutter)}
        scrollEventThrottle={16}
        contentContainerStyle={[styles.content, { paddingBottom: clearance + space.md }]}>
        <View style={styles.header}>
          <View style={styles.title}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {isAtTop && overTitle}
          </View>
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
  title: { flexGrow: 1, flexShrink: 1 },
});
