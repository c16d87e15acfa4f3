import { useState, type ReactElement } from 'react';
import BarRow, { type Bar } from './BarRow';

/** Draws the bars of one ranking. The longest is marked until another is tapped open. */
export function useBarRows(): (bar: Bar, longest: Bar) => ReactElement {
  const [openId, setOpenId] = useState<string | null>(null);
  return function renderBar(bar, longest) {
    return (
      <BarRow
        key={bar.id}
        bar={bar}
        most={longest.amount}
        isMarked={bar.id === (openId ?? longest.id)}
        isOpen={bar.id === openId}
        onPress={() => setOpenId(bar.id === openId ? null : bar.id)}
      />
    );
  };
}
