import { useIsFocused } from '@react-navigation/native';
import { clamp, noop } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { SECOND } from '../../domain/time';
import { useStores } from '../../hooks/useStores';

const PAGE_MS = 6 * SECOND;

export interface Story {
  page: number;
  /** Through the page, from 0 to 1. */
  progress: SharedValue<number>;
  isPaused: boolean;
  turnTo(page: number): void;
  setPaused(paused: boolean): void;
  /** While a finger is on the page. */
  setHeld(held: boolean): void;
}

/** Turns the pages by itself and rests on the last. With reduced motion or a screen reader it waits. */
export function useStory(pageCount: number): Story {
  const { lifecycle, isScreenReaderOn } = useStores().device;
  const [page, setPage] = useState(0);
  const [isPaused, setPaused] = useState(useReducedMotion());
  const [isHeld, setHeld] = useState(false);
  const [isInFront, setInFront] = useState(true);
  const isRunning = useIsFocused() && isInFront && !isPaused && !isHeld;
  const progress = useSharedValue(0);
  const watched = useRef({ page, ms: 0 });

  useEffect(() => lifecycle.subscribe(setInFront), [lifecycle]);

  useEffect(() => {
    isScreenReaderOn().then(isOn => isOn && setPaused(true), noop);
  }, [isScreenReaderOn]);

  useEffect(() => {
    const ms = watched.current.page === page ? watched.current.ms : 0;
    watched.current = { page, ms };
    progress.set(ms / PAGE_MS);
    if (!isRunning) {
      return;
    }
    const startedAt = Date.now();
    const duration = PAGE_MS - ms;
    const timer = setTimeout(() => setPage(Math.min(page + 1, pageCount - 1)), duration);
    progress.set(
      withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
    return () => {
      clearTimeout(timer);
      cancelAnimation(progress);
      watched.current = { page, ms: clamp(ms + Date.now() - startedAt, 0, PAGE_MS) };
    };
  }, [page, pageCount, isRunning, progress]);

  return {
    page,
    progress,
    isPaused,
    setPaused,
    setHeld,
    turnTo: next => setPage(clamp(next, 0, pageCount - 1)),
  };
}
