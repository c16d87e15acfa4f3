import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/usePalette';

const GROUND = 168;
const HUB = { x: 208, y: 78, radius: 58 };
const TRACK = 'M0 150 C22 150 28 58 56 58 S88 146 112 146 S138 112 156 112 S186 156 216 156 H280';
const CABINS = range(10).map(index => ({
  x: HUB.x + HUB.radius * Math.sin((index * Math.PI) / 5),
  y: HUB.y - HUB.radius * Math.cos((index * Math.PI) / 5),
}));

/** A coaster and a big wheel at night. */
export default function ParkSkyline(): ReactElement {
  const { accent, border, ground, secondary, text } = usePalette();
  const underTrack = `${TRACK} V${GROUND} H0 Z`;
  return (
    <Svg
      aria-hidden
      width={256}
      height={156}
      viewBox="0 0 280 170"
      fill="none"
      strokeWidth={2}
      strokeLinecap="round">
      <Defs>
        <ClipPath id="underTrack">
          <Path d={underTrack} />
        </ClipPath>
      </Defs>
      <Path
        d="M18 30v8M14 34h8M112 14v8M108 18h8M122 66v4M120 68h4"
        stroke={secondary}
        strokeWidth={1.5}
      />
      <Circle cx={HUB.x} cy={HUB.y} r={HUB.radius} stroke={secondary} />
      <Circle cx={HUB.x} cy={HUB.y} r={HUB.radius / 2} stroke={border} />
      {CABINS.map(({ x, y }, index) => (
        <G key={index}>
          <Line x1={HUB.x} y1={HUB.y} x2={x} y2={y} stroke={border} />
          <Circle
            cx={x}
            cy={y}
            r={7}
            fill={index === 0 ? accent : ground}
            stroke={index === 0 ? accent : text}
          />
        </G>
      ))}
      <Path d={`M182 ${GROUND} L${HUB.x} ${HUB.y} L234 ${GROUND}`} stroke={secondary} />
      <Circle cx={HUB.x} cy={HUB.y} r={5} fill={text} />
      <Path d={underTrack} fill={ground} />
      <Path
        d={range(8, 280, 12)
          .map(x => `M${x} 0V${GROUND}`)
          .join('')}
        stroke={border}
        clipPath="url(#underTrack)"
      />
      <Path d={TRACK} stroke={text} strokeWidth={3} />
      {[-42, 0, 42].map(angle => (
        <Rect
          key={angle}
          x={49.5}
          y={46}
          width={13}
          height={8}
          rx={3}
          fill={accent}
          transform={`rotate(${angle} 56 73)`}
        />
      ))}
      <Line x1={0} y1={GROUND} x2={280} y2={GROUND} stroke={border} />
    </Svg>
  );
}
