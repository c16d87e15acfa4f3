import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';

/** How many attractions are marked "ridden before". An imported log may hold nothing else. */
export function useMarkCount(): number {
  return useStore(useStores().credits, marks => Object.keys(marks).length);
}
