import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { usePlaces } from '../../../hooks/useLog';
import { FESTIVE, SCHEMES } from '../../../theme/artwork';
import Confetti from '../../share/art/Confetti';
import Firework from '../../share/art/Firework';
import Box from '../../share/poster/Box';
import Count from '../../share/poster/Count';
import { MARGIN, usePick } from '../../share/poster/frame';
import Poster from '../../share/poster/Poster';
import Print from '../../share/poster/Print';
import Rise from '../../share/poster/Rise';
import Masthead from './Masthead';
import type { PageProps } from './page';

const scheme = SCHEMES.night;

export default function FirstsPage({ wrapped: { period, stats } }: PageProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const pick = usePick();
  const groups = [
    { kind: 'parks', steps: stats.newParks, find: places.park, color: scheme.pop },
    { kind: 'coasters', steps: stats.newCoasters, find: places.attraction, color: FESTIVE[2] },
  ] as const;
  const art = (
    <>
      <Confetti kind="stars" colors={[scheme.soft, FESTIVE[5]]} height={pick(320, 120)} />
      <Firework
        {...pick({ x: 232, y: 196, scale: 1 }, { x: 322, y: 72, scale: 0.62 })}
        color={scheme.pop}
      />
      <Firework
        {...pick({ x: 66, y: 156, scale: 0.56 }, { x: 206, y: 78, scale: 0.28 })}
        color={FESTIVE[1]}
      />
      <Firework
        {...pick({ x: 96, y: 270, scale: 0.42 }, { x: 346, y: 158, scale: 0.24 })}
        color={FESTIVE[2]}
      />
    </>
  );
  return (
    <Poster scheme={scheme} art={art}>
      <Masthead period={period} />
      <Box
        top={pick(312, 104)}
        bottom={16}
        left={MARGIN}
        gap={pick(20, 14)}
        justifyContent="center">
        <Print text={t('wrapped.firsts.lead')} size={pick(30, 22)} />
        {groups
          .filter(({ steps }) => steps.length > 0)
          .map(({ kind, steps, find, color }, index) => (
            <Rise key={kind} order={1 + 2 * index}>
              <Box row alignItems="flex-start">
                <Box width={88}>
                  <Count value={steps.length} size={64} width={78} color={color} />
                </Box>
                <Box gap={4} paddingTop={5}>
                  <Print
                    text={t(`wrapped.firsts.${kind}`, { count: steps.length })}
                    size={17}
                    width={224}
                    color={color}
                  />
                  {steps.slice(0, pick(3, 2)).map(({ id }) => (
                    <Print
                      key={id}
                      light
                      text={format.name(find(id))}
                      size={13}
                      width={224}
                      lines={2}
                      leading={1.15}
                    />
                  ))}
                </Box>
              </Box>
            </Rise>
          ))}
      </Box>
    </Poster>
  );
}
