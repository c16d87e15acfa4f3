import { useMemo, type ReactElement } from 'react';
import Screen from '../../components/layout/Screen';
import TopBar from '../../components/layout/TopBar';
import Spinner from '../../components/Spinner';
import { wrappedOf } from '../../domain/wrapped/wrapped';
import type { ScreenProps } from '../../navigation/params';
import { useWholeLog } from '../stats/useStats';
import StoryPlayer from './StoryPlayer';
import WrappedChooser from './WrappedChooser';

/** Plays the route's period. With none, or one with no visit, it offers those that have some. */
export default function WrappedScreen({ route }: ScreenProps<'Wrapped'>): ReactElement {
  const { period } = route.params;
  const log = useWholeLog();
  const wrapped = useMemo(() => (log && period ? wrappedOf(log, period) : null), [log, period]);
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
