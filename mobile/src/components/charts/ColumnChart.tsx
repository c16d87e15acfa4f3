import { maxBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/usePalette';
import AxisLabel from './AxisLabel';
import ChartSurface from './ChartSurface';
import Readout, { type Reading } from './Readout';
import { useAxis } from './useAxis';

interface Column extends Reading {
  tick: string;
  /** Null where nothing was recorded, which is not a zero. */
  amount: number | null;
}

interface ColumnChartProps {
  title: string;
  columns: Column[];
}

const HEIGHT = 110;
const WIDEST = 28;

export default function ColumnChart({ title, columns }: ColumnChartProps): ReactElement {
  const palette = usePalette();
  const { fontSize, isLabelled } = useAxis();
  const [tapped, setTapped] = useState<string>();
  const tallest = maxBy(columns, column => column.amount ?? -1) ?? columns[0];
  const chosen = columns.find(column => column.tick === tapped) ?? tallest;

  return (
    <>
      <ChartSurface
        title={title}
        count={columns.length}
        chosen={columns.indexOf(chosen)}
        reading={chosen}
        markAt={(x, _, width) => Math.floor((x / width) * columns.length)}
        onChoose={index => setTapped(columns[index].tick)}
        style={{ height: HEIGHT + fontSize + 9 }}>
        {width => {
          const slot = width / columns.length;
          const thickness = Math.min(WIDEST, slot * 0.68);
          return columns.map((column, index) => {
            const middle = (index + 0.5) * slot;
            const height = Math.max(3, (HEIGHT * (column.amount ?? 0)) / (tallest.amount || 1));
            const color = column.amount === null ? palette.border : palette.text;
            return (
              <G key={column.tick}>
                <Rect
                  x={middle - thickness / 2}
                  y={HEIGHT - height}
                  width={thickness}
                  height={height}
                  rx={Math.min(4, height / 2)}
                  fill={column === chosen ? palette.accent : color}
                />
                {isLabelled(index, slot) && (
                  <AxisLabel
                    text={column.tick}
                    x={middle}
                    y={HEIGHT + fontSize + 5}
                    strong={column === chosen}
                  />
                )}
              </G>
            );
          });
        }}
      </ChartSurface>
      <Readout name={chosen.name} value={chosen.value} />
    </>
  );
}
