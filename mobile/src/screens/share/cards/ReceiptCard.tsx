import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { abridge } from '../../../domain/share/abridge';
import { addOutings, NO_OUTINGS } from '../../../domain/stats/outings';
import { minutesInPark, minutesWaited, rideCountOf } from '../../../domain/visits/timeline';
import { useFormat } from '../../../hooks/useFormat';
import { PAPER, SCHEMES } from '../../../theme/artwork';
import Confetti from '../art/Confetti';
import Barcode from '../poster/Barcode';
import Box from '../poster/Box';
import Entry from '../poster/Entry';
import { useFrame, usePick } from '../poster/frame';
import Poster from '../poster/Poster';
import Print from '../poster/Print';
import OnPaper from '../poster/OnPaper';
import { recolored, type CardProps } from './card';
import Centrepiece from './Centrepiece';
import { useSummaries } from './useSummaries';

const PAPER_WIDTH = 276;
const PADDING = 18;
const TEXT_WIDTH = PAPER_WIDTH - 2 * PADDING;
const TEETH = `M0 8V6${'l6-6l6 6'.repeat(PAPER_WIDTH / 12)}V8Z`;

const tornEdge = (tilt: number): ReactElement => (
  <Box width={PAPER_WIDTH} height={8} marginVertical={-1} tilt={tilt}>
    <Svg width="100%" height="100%" viewBox={`0 0 ${PAPER_WIDTH} 8`} preserveAspectRatio="none">
      <Path d={TEETH} fill={PAPER.white} />
    </Svg>
  </Box>
);

export default function ReceiptCard({ material: { visit }, options }: CardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pick = usePick();
  const { height, isSquare } = useFrame();
  const { title, kicker, subtitle, rides } = useSummaries().ofVisit(visit);
  const scheme = recolored(SCHEMES.green, options);
  const { spending } = addOutings(NO_OUTINGS, [visit]);
  const [waited, stayed] = [minutesWaited(visit), minutesInPark(visit)];
  const { shown, more } = abridge(rides, pick(8, 3));
  const items = compact([
    { name: t('cards.receipt.admission'), value: '× 1' },
    ...shown,
    more > 0 && { name: t('cards.more', { count: more }), value: '' },
  ]);
  const totals = compact([
    rides.length > 0 && {
      name: t('cards.receipt.rides'),
      value: format.number(rideCountOf(visit)),
    },
    waited !== null && { name: t('visit.inLine'), value: format.duration(waited) },
    spending.meals > 0 && { name: t('cards.receipt.meals'), value: format.yen(spending.yen) },
    stayed && { name: t('cards.receipt.inPark'), value: format.duration(stayed) },
  ]).slice(0, pick(4, 3));
  const block = { paddingVertical: pick(7, 4), borderBottomWidth: 1, borderColor: PAPER.ink };

  return (
    <Poster
      scheme={scheme}
      art={
        <Confetti
          kind="paper"
          colors={[scheme.soft, scheme.soft, scheme.pop]}
          height={height - 60}
        />
      }>
      <Centrepiece>
        <OnPaper>
          <Box tilt={1.5}>
            {tornEdge(0)}
            <Box
              width={PAPER_WIDTH}
              paddingHorizontal={PADDING}
              paddingVertical={pick(10, 4)}
              backgroundColor={PAPER.white}>
              <Box {...block} alignItems="center">
                <Print
                  text={title}
                  size={pick(22, 18)}
                  width={TEXT_WIDTH}
                  lines={2}
                  leading={1.2}
                  align="center"
                />
                <Print light text={kicker} size={10.5} width={TEXT_WIDTH} />
                <Print light text={subtitle} size={10.5} width={TEXT_WIDTH} />
              </Box>
              {[items, totals]
                .filter(lines => lines.length > 0)
                .map((lines, part) => (
                  <Box key={part} {...block}>
                    {lines.map(({ name, value }, line) => (
                      <Entry
                        key={line}
                        name={name}
                        value={value}
                        light={lines === items}
                        size={pick(11, 10)}
                        width={TEXT_WIDTH}
                      />
                    ))}
                  </Box>
                ))}
              <Box alignItems="center" gap={6} paddingTop={pick(12, 6)} paddingBottom={4}>
                {!isSquare && <Barcode code={kicker + title} width={180} height={28} />}
                <Print caps text={t('cards.receipt.thanks')} size={10} width={TEXT_WIDTH} />
              </Box>
            </Box>
            {tornEdge(180)}
          </Box>
        </OnPaper>
      </Centrepiece>
    </Poster>
  );
}
