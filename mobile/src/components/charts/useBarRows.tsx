import { useState, type ReactElement } from 'react';
import BarRow, { type Bar } from './BarRow';

/** Draws the bars of one ranking. The first is marked until another is tapped open. */
export function useBarRows(ranked: readonly Bar[]): (bar: Bar) => ReactElement {
  const [openId, setOpenId] = useState<string | null>(null);
  const open = ranked.find(bar => bar.id === openId);
  return function renderBar(bar) {
    return (
      <BarRow
        key={bar.id}
        bar={bar}
        most={ranked[0].amount}
        isMarked={bar === (open ?? ranked[0])}
        isOpen={bar === open}
        onPress={() => setOpenId(bar === open ? null : bar.id)}
      />
    );
  };
}
