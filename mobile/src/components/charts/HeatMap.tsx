import { clamp, maxBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/usePalette';
import AxisLabel from './AxisLabel';
import ChartSurface from './ChartSurface';
import Readout, { inWords, type Reading } from './Readout';

interface Cell extends Reading {
  id: string;
  amount: number;
}

interface HeatMapProps {
  title: string;
  ticks: string[];
  rows: { label: string; cells: Cell[] }[];
  /** The cell that is read out before any tap. Otherwise the hottest is. */
  initialId?: string;
}

const LEFT = 34;
const TOP = 18;
const ROW = 26;
const GAP = 3;

export default function HeatMap({ title, ticks, rows, initialId }: HeatMapProps): ReactElement {
  const palette = usePalette();
  const [tapped, setTapped] = useState(initialId);
  const cells = rows.flatMap(row => row.cells);
  const hottest = maxBy(cells, cell => cell.amount) ?? cells[0];
  const chosen = cells.find(cell => cell.id === tapped) ?? hottest;
  const slotIn = (width: number): number => (width - LEFT) / ticks.length;

  function handleTap(x: number, y: number, width: number): void {
    const row = rows[clamp(Math.floor((y - TOP) / ROW), 0, rows.length - 1)];
    setTapped(row.cells[clamp(Math.floor((x - LEFT) / slotIn(width)), 0, ticks.length - 1)].id);
  }

  return (
    <>
      <ChartSurface
        label={inWords(
          title,
          cells.filter(cell => cell.amount > 0),
        )}
        onTap={handleTap}
        style={{ height: TOP + rows.length * ROW }}>
        {width => (
          <>
            {ticks.map((tick, column) => (
              <AxisLabel
                key={tick}
                text={tick}
                x={LEFT + (column + 0.5) * slotIn(width) - GAP / 2}
                y={10}
              />
            ))}
            {rows.map((row, line) => (
              <G key={row.label} transform={`translate(0 ${TOP + line * ROW})`}>
                <AxisLabel
                  text={row.label}
                  x={0}
                  y={16}
                  anchor="start"
                  strong={row.cells.includes(chosen)}
                />
                {row.cells.map((cell, column) => (
                  <Rect
                    key={cell.id}
                    x={LEFT + column * slotIn(width)}
                    width={slotIn(width) - GAP}
                    height={ROW - GAP}
                    rx={5}
                    fill={cell.amount > 0 ? palette.accent : palette.border}
                    fillOpacity={
                      cell.amount > 0 ? 0.25 + (0.75 * cell.amount) / hottest.amount : 0.5
                    }
                    stroke={cell === chosen ? palette.text : 'none'}
                    strokeWidth={2}
                  />
                ))}
              </G>
            ))}
          </>
        )}
      </ChartSurface>
      <Readout name={chosen.name} value={chosen.value} />
    </>
  );
}
