import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { searchOf } from '../../domain/explore/filters';
import { usePlaces } from '../../hooks/useLog';

/** Builds the search's keys a slice each frame while the tab is open, ahead of the first keystroke. */
export function usePreparedSearch(): void {
  const places = usePlaces();
  useFocusEffect(
    useCallback(() => {
      let frame = requestAnimationFrame(function step() {
        if (!searchOf(places).prepare()) {
          frame = requestAnimationFrame(step);
        }
      });
      return () => cancelAnimationFrame(frame);
    }, [places]),
  );
}
