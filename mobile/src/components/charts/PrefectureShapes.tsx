import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { Completion } from '../../domain/progress/completion';
import { INSET_LINE, MAP_SIDE, PREFECTURES } from './prefectures';

interface PrefectureShapesProps {
  side: number;
  progress: Partial<Record<string, Completion>>;
  colors: { land: string; visited: string; sea: string; outline: string };
  outlined?: string;
}

/** One park of many is already plain to see, and only all of them give the full colour. */
export function strengthOf(fraction: number): number {
  return fraction === 1 ? 1 : 0.52 + 0.3 * fraction;
}

const pathOf = (rings: string[]): string => rings.map(ring => `M${ring}Z`).join('');

/** Japan, filled by progress, to go inside an `Svg`. */
export default function PrefectureShapes({
  side,
  progress,
  colors,
  outlined,
}: PrefectureShapesProps): ReactElement {
  const chosen = PREFECTURES.find(({ code }) => code === outlined);
  return (
    <G
      transform={`scale(${side / MAP_SIDE})`}
      stroke={colors.sea}
      strokeWidth={2}
      strokeLinejoin="round">
      <Path d={INSET_LINE} fill="none" stroke={colors.land} strokeWidth={4} />
      <Path d={pathOf(PREFECTURES.flatMap(({ rings }) => rings))} fill={colors.land} />
      {PREFECTURES.map(({ code, rings }) => {
        const { visited = 0, total = 0 } = progress[code] ?? {};
        return (
          visited > 0 && (
            <Path
              key={code}
              d={pathOf(rings)}
              fill={colors.visited}
              fillOpacity={strengthOf(visited / total)}
            />
          )
        );
      })}
      {chosen && (
        <Path d={pathOf(chosen.rings)} fill="none" stroke={colors.outline} strokeWidth={5} />
      )}
    </G>
  );
}
