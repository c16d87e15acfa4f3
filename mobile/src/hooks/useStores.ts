import { createContext, useContext } from 'react';
import type { Stores } from '../store/stores';

export const StoresContext = createContext<Stores | null>(null);

/** The stores, for their actions. To render from one, subscribe with zustand's `useStore`. */
export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('The stores are not open yet');
  }
  return stores;
}
