import { useMemo, type ReactElement } from 'react';
import Screen from '../../components/layout/Screen';
import TopBar from '../../components/layout/TopBar';
import Spinner from '../../components/Spinner';
import { hasAnyIn } from '../../domain/stats/period';
import { wrappedOf } from '../../domain/wrapped/wrapped';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/params';
import { useWholeLog } from '../stats/useWholeLog';
import StoryPlayer from './StoryPlayer';
import WrappedChooser from './WrappedChooser';

/** Plays the route's period. With none, or one with no visit, it offers those that have some. */
export default function WrappedScreen({ route }: ScreenProps<'Wrapped'>): ReactElement {
  const { period } = route.params;
  const log = useWholeLog();
  const today = useToday();
  const wrapped = useMemo(
    () => (log && period && hasAnyIn(period, log.history) ? wrappedOf(log, period, today) : null),
    [log, period, today],
  );
  if (period && !log) {
    return (
      <Screen>
        <TopBar />
        <Spinner />
      </Screen>
    );
  }
  return wrapped ? <StoryPlayer wrapped={wrapped} /> : <WrappedChooser />;
}
