import { useEffect, useState } from 'react';
import { useStores } from './useStores';

/** The time, refreshed at that interval and on return from the background, where timers stop. */
export function useNow(intervalMs: number): number {
  const { lifecycle } = useStores().device;
  const [, setTick] = useState(0);
  useEffect(() => {
    const tick = (): void => setTick(count => count + 1);
    const timer = setInterval(tick, intervalMs);
    const unsubscribe = lifecycle.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs, lifecycle]);
  return Date.now();
}
