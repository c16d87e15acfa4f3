import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView, {
  type PagerViewOnPageSelectedEvent,
  type PagerViewRef,
} from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';
import type { PagerProps } from '../views';

export default function Pager({ page, onPageChange, children }: PagerProps): ReactElement {
  const pager = useRef<PagerViewRef>(null);
  const [initialPage] = useState(page);
  const shown = useRef(page);
  // The native view also reports pages that it was told to show, late when taps come quickly.
  const swiped = useRef(false);
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    if (page !== shown.current) {
      shown.current = page;
      swiped.current = false;
      pager.current?.[reducedMotion ? 'setPageWithoutAnimation' : 'setPage'](page);
    }
  }, [page, reducedMotion]);

  function handlePageSelected({ nativeEvent: { position } }: PagerViewOnPageSelectedEvent): void {
    if (swiped.current && position !== shown.current) {
      shown.current = position;
      onPageChange(position);
    }
  }

  return (
    <PagerView
      ref={pager}
      style={styles.pager}
      initialPage={initialPage}
      onPageScrollStateChanged={({ nativeEvent }) => {
        swiped.current ||= nativeEvent.pageScrollState === 'dragging';
      }}
      onPageSelected={handlePageSelected}>
      {children.map((child, index) => (
        <View key={child.key ?? index} collapsable={false}>
          {child}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
