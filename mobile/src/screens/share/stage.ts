import { withTimeout } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { SECOND } from '../../domain/time';

const PATIENCE = 15 * SECOND;

/** Knows when the card on the screen can be captured. */
export interface Stage {
  /** Says which card is laid out, or with null that none is. */
  show(key: string | null): void;
  /** Something on the card is still loading, until the function that this returns is called. */
  hold(): () => void;
  /** Rejects if that card is not laid out and loaded in good time. */
  whenDrawn(key: string): Promise<void>;
}

const nextFrame = (): Promise<unknown> => new Promise(resolve => requestAnimationFrame(resolve));

export function createStage(): Stage {
  const { getState, setState, subscribe } = createStore(() => ({
    shown: null as string | null,
    holds: 0,
  }));
  return {
    show: shown => setState({ shown }),

    hold() {
      setState(({ holds }) => ({ holds: holds + 1 }));
      return () => setState(({ holds }) => ({ holds: holds - 1 }));
    },

    async whenDrawn(key) {
      let unsubscribe: (() => void) | undefined;
      const drawn = new Promise<void>(resolve => {
        const check = (): unknown =>
          getState().shown === key && getState().holds === 0 && resolve();
        unsubscribe = subscribe(check);
        check();
      });
      await withTimeout(() => drawn, PATIENCE).finally(unsubscribe);
      // Layout is reported before the native views are mounted and painted.
      await nextFrame();
      await nextFrame();
    },
  };
}
