import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';
import { DUSK, FESTIVE, PAPER, SCHEMES } from '../../../theme/artwork';
import Coaster from './Coaster';
import Confetti from './Confetti';
import FerrisWheel from './FerrisWheel';

/** A park against the sunset, 360 square. */
export default function Dusk(): ReactElement {
  const { ground: dark } = SCHEMES.night;
  return (
    <G>
      {DUSK.map((fill, index) => (
        <Rect key={fill} y={index && 50 + index * 48} width={360} height={360} fill={fill} />
      ))}
      <Confetti kind="stars" colors={[PAPER.white]} height={150} />
      <Circle cx={150} cy={300} r={54} fill={SCHEMES.red.pop} />
      <Coaster x={20} y={344} scale={0.52} track={dark} supports={dark} train={dark} />
      <FerrisWheel x={262} y={250} scale={0.64} steel={dark} sky={FESTIVE[0]} gondolas={[dark]} />
      <Rect y={332} width={360} height={28} fill={dark} />
    </G>
  );
}
