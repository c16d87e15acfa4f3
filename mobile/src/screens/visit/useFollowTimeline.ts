import { useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import type { TimelineItem } from '../../domain/visits/timeline';

interface FollowProps {
  ref: RefObject<FlatList<TimelineItem> | null>;
  onContentSizeChange: (width: number, height: number) => void;
}

/** Props that scroll the timeline to a record that was just added at its end. */
export function useFollowTimeline(items: TimelineItem[]): FollowProps {
  const ref = useRef<FlatList<TimelineItem>>(null);
  const laidOut = useRef(items);
  return {
    ref,
    onContentSizeChange(_width, height) {
      const before = laidOut.current;
      laidOut.current = items;
      if (items.length > before.length && items.at(-1)?.id !== before.at(-1)?.id) {
        ref.current?.scrollToOffset({ offset: height, animated: false });
      }
    },
  };
}
