import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface Overlay {
  key: number;
  element: ReactElement;
}

export const useOverlays = create<{ stack: Overlay[] }>(() => ({ stack: [] }));

let lastKey = 0;

/**
 * Shows a sheet or a dialog above everything, and gives what it was closed with. They are plain
 * views, not native modals, so a picker or the camera can open the moment that one closes.
 */
export function present<T = never>(
  render: (close: (result?: T) => void) => ReactElement,
): Promise<T | undefined> {
  Keyboard.dismiss();
  return new Promise(resolve => {
    const key = ++lastKey;
    const element = render(result => {
      useOverlays.setState(({ stack }) => ({ stack: stack.filter(other => other.key !== key) }));
      resolve(result);
    });
    useOverlays.setState(({ stack }) => ({ stack: [...stack, { key, element }] }));
  });
}
