import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { usePlaces } from '../../../hooks/useLog';
import { SCHEMES } from '../../../theme/artwork';
import Queue from '../../share/art/Queue';
import Amount from '../../share/poster/Amount';
import Box from '../../share/poster/Box';
import { MARGIN, usePick } from '../../share/poster/frame';
import Poster from '../../share/poster/Poster';
import Print from '../../share/poster/Print';
import Rise from '../../share/poster/Rise';
import Masthead from './Masthead';
import type { PageProps } from './page';

const scheme = SCHEMES.green;

export default function LongestWaitPage({
  wrapped: { period, stats },
}: PageProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const pick = usePick();
  const { longestWait: wait, waited } = stats;
  return (
    wait && (
      <Poster scheme={scheme} art={<Queue x={0} y={pick(478, 354)} rows={pick(3, 1)} />}>
        <Masthead period={period} />
        <Box
          top={pick(80, 46)}
          height={pick(334, 240)}
          left={MARGIN}
          gap={pick(6, 0)}
          justifyContent="center">
          <Print text={t('wrapped.wait.lead')} size={pick(22, 18)} />
          <Amount value={wait.minutes} unit={t('wrapped.wait.unit')} size={pick(128, 84)} />
          <Rise>
            <Print
              text={format.name(places.attraction(wait.attractionId))}
              size={pick(30, 24)}
              lines={2}
            />
            <Print light text={format.date(wait.date)} size={pick(15, 13)} />
          </Rise>
          <Rise order={4}>
            <Box
              alignSelf="flex-start"
              marginTop={pick(12, 8)}
              paddingHorizontal={14}
              paddingVertical={pick(8, 5)}
              borderRadius={20}
              backgroundColor={scheme.deep}>
              <Print
                text={t('wrapped.wait.total', {
                  count: waited.waits,
                  total: format.duration(waited.minutes),
                })}
                size={13}
                width={284}
              />
            </Box>
          </Rise>
        </Box>
      </Poster>
    )
  );
}
