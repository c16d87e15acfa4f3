import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { PAPER, SCHEMES } from '../../../theme/artwork';
import { useScheme } from '../poster/frame';
import { place, type Placement } from './geometry';

const STRIPE = 35;
const HORSE =
  'M-17-6Q-4-4 5-8L11-22L13-28L16-23L27-13L24-9L17-12L16 0L25 4L23 15L20 14L20 8L11 8Q0 11-9 8L-14 15L-24 21L-26 18L-19 12L-21 2Q-25 0-26 9Q-33 3-27-4Q-23-8-17-6Z';
const HORSES = [
  [-96, -50],
  [-32, -72],
  [32, -50],
  [96, -72],
];

/** The origin is on the ground at its middle. It is 290 wide and 250 high. */
export default function Carousel(at: Placement): ReactElement {
  const { ink, ground } = useScheme();
  const paint = SCHEMES.red.ground;
  return (
    <G transform={place(at)}>
      <Rect x={-128} y={-140} width={256} height={130} fill={ink} />
      {HORSES.map(([x, y]) => (
        <G key={x}>
          <Path d={`M${x}-130V-10`} stroke={ground} strokeWidth={3} />
          <G transform={place({ x, y, scale: 0.95 })}>
            <Path d={HORSE} fill={PAPER.white} />
            <Path d="M-9-6H4V-2a6.5 6.5 0 0 1-13 0Z" fill={paint} />
          </G>
        </G>
      ))}
      <Path d="M0-212V-250" stroke={ink} strokeWidth={3} strokeLinecap="round" />
      <Path d="M1-250L32-241L1-231Z" fill={paint} />
      {range(-4, 4).map(index => {
        const [left, right] = [index * STRIPE, (index + 1) * STRIPE];
        const [fill, bulb] = index % 2 ? [PAPER.white, paint] : [paint, PAPER.white];
        const scallop = `v12a${STRIPE / 2} 15 0 0 0 ${STRIPE} 0v-12`;
        return (
          <G key={index}>
            <Path
              d={`M0-218Q${left * 0.35}-168 ${left}-142${scallop}Q${right * 0.35}-168 0-218Z`}
              fill={fill}
            />
            <Circle cx={left + STRIPE / 2} cy={-127} r={3} fill={bulb} />
          </G>
        );
      })}
      <Path d="M-141-141H141" stroke={ink} strokeWidth={4} strokeLinecap="round" />
      <Rect x={-136} y={-22} width={272} height={12} rx={3} fill={PAPER.white} />
      <Rect x={-146} y={-12} width={292} height={14} rx={3} fill={paint} />
    </G>
  );
}
