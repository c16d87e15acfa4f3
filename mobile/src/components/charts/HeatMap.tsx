import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/usePalette';
import AxisLabel from './AxisLabel';
import ChartSurface from './ChartSurface';
import Readout, { type Reading } from './Readout';
import { useAxis } from './useAxis';

interface Cell {
  id: string;
  amount: number;
}

interface HeatMapProps {
  title: string;
  ticks: string[];
  rows: { label: string; cells: Cell[] }[];
  /** The cell that is read out before any tap. */
  initial: Cell;
  readingOf: (cell: Cell) => Reading;
}

const ROW = 26;
const GAP = 3;

export default function HeatMap({
  title,
  ticks,
  rows,
  initial,
  readingOf,
}: HeatMapProps): ReactElement {
  const palette = usePalette();
  const { fontSize, isLabelled } = useAxis();
  const [tapped, setTapped] = useState<string>();
  const cells = rows.flatMap(row => row.cells);
  const most = Math.max(...cells.map(cell => cell.amount));
  const chosen = cells.find(cell => cell.id === tapped) ?? initial;
  const reading = readingOf(chosen);
  const [left, top] = [3 * fontSize, fontSize + 7];
  const slotIn = (width: number): number => (width - left) / ticks.length;

  function cellAt(x: number, y: number, width: number): number {
    const line = clamp(Math.floor((y - top) / ROW), 0, rows.length - 1);
    return line * ticks.length + clamp(Math.floor((x - left) / slotIn(width)), 0, ticks.length - 1);
  }

  const draw = (slot: number): ReactElement => (
    <>
      {ticks.map(
        (tick, column) =>
          isLabelled(column, slot) && (
            <AxisLabel
              key={tick}
              text={tick}
              x={left + (column + 0.5) * slot - GAP / 2}
              y={fontSize}
            />
          ),
      )}
      {rows.map((row, line) => (
        <G key={row.label} transform={`translate(0 ${top + line * ROW})`}>
          <AxisLabel
            text={row.label}
            x={0}
            y={(ROW - GAP + 0.72 * fontSize) / 2}
            anchor="start"
            strong={row.cells.includes(chosen)}
          />
          {row.cells.map((cell, column) => (
            <Rect
              key={cell.id}
              x={left + column * slot}
              width={slot - GAP}
              height={ROW - GAP}
              rx={5}
              fill={cell.amount > 0 ? palette.accent : palette.border}
              fillOpacity={cell.amount > 0 ? 0.25 + (0.75 * cell.amount) / most : 0.5}
              stroke={cell === chosen ? palette.text : 'none'}
              strokeWidth={2}
            />
          ))}
        </G>
      ))}
    </>
  );

  return (
    <>
      <ChartSurface
        title={title}
        count={cells.length}
        chosen={cells.indexOf(chosen)}
        reading={reading}
        markAt={cellAt}
        onChoose={index => setTapped(cells[index].id)}
        style={{ height: top + rows.length * ROW }}>
        {width => draw(slotIn(width))}
      </ChartSurface>
      <Readout {...reading} />
    </>
  );
}
