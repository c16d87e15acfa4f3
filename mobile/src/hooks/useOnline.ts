import { useStore } from 'zustand';
import { useStores } from './useStores';

/** False until the phone has said that it has a connection. */
export function useOnline(): boolean {
  return useStore(useStores().connection, state => state.isOnline);
}
