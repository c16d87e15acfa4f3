import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { place, type Placement } from './geometry';

interface CoasterProps extends Placement {
  track: string;
  supports: string;
  train: string;
}

const CREST = 62;
const VALLEY = 232;
const LOOP = 'C292-22 338-52 338-104a48 48 0 0 0-96 0C242-52 288-22 348-22H380Q420-22 460 12';
const CARS = [86, 108, 127];

/** The first hill is half a cosine, so that posts and cars can be stood on it. */
function hillAt(x: number): number {
  return Math.round(-1120 - 900 * Math.cos((Math.PI * (x - CREST)) / (VALLEY - CREST))) / 10;
}

function slopeAt(x: number): number {
  return (Math.atan2(hillAt(x + 4) - hillAt(x - 4), 8) * 180) / Math.PI;
}

function trestle(): string {
  const bays = range(-246, VALLEY - 22, 22).map(x => {
    const storeys = Math.floor(-Math.max(hillAt(x), hillAt(x + 22)) / 30);
    const braces = range(storeys).map(storey => `M${x} ${-30 * storey}l22-30h-22`);
    return `M${x} 0V${hillAt(x)}${braces.join('')}`;
  });
  return `${bays.join('')}M216 0V-26M242 0V-104M338 0V-104M274 0V-28M306 0V-28`;
}

/** The origin is on the ground at its left. It is 360 wide and 230 high. */
export default function Coaster({ track, supports, train, ...at }: CoasterProps): ReactElement {
  const rail = `M${range(-248, VALLEY + 1, 4)
    .map(x => `${x} ${hillAt(x)}`)
    .join(' ')}${LOOP}`;
  return (
    <G transform={place(at)} fill="none" strokeLinejoin="round">
      <Path d={trestle()} stroke={supports} strokeWidth={2} />
      <Path d={rail} stroke={track} strokeWidth={10} strokeDasharray="1.6 6" />
      <Path d={rail} stroke={track} strokeWidth={4.5} />
      {CARS.map(x => (
        <G key={x} transform={`translate(${x} ${hillAt(x)}) rotate(${slopeAt(x)})`}>
          <Path d="M-12-7V-21H-8L-6-16H6Q12-16 12-7Z" fill={train} />
          <Circle cy={-23} r={3.8} fill={track} />
          <Path d="M-3-18L-9-32M3-18L8-32" stroke={track} strokeWidth={2} strokeLinecap="round" />
        </G>
      ))}
    </G>
  );
}
