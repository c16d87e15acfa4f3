import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FESTIVE, SCHEMES } from '../../../theme/artwork';
import Confetti from '../../share/art/Confetti';
import SummaryTicket from '../../share/cards/SummaryTicket';
import { useSummaries } from '../../share/cards/useSummaries';
import Box from '../../share/poster/Box';
import { useFrame, usePick, WIDTH } from '../../share/poster/frame';
import Poster from '../../share/poster/Poster';
import Print from '../../share/poster/Print';
import Rise from '../../share/poster/Rise';
import Masthead from './Masthead';
import type { PageProps } from './page';

const scheme = SCHEMES.black;

export default function FinalePage({ wrapped: { period, stats } }: PageProps): ReactElement {
  const { t } = useTranslation();
  const pick = usePick();
  const { height, isSquare } = useFrame();
  const summary = useSummaries().ofPeriod(period, stats);
  return (
    <Poster scheme={scheme} art={<Confetti kind="paper" colors={FESTIVE} height={height} />}>
      <Masthead period={period} />
      <Box
        top={pick(64, 44)}
        bottom={pick(10, 6)}
        width={WIDTH}
        gap={26}
        alignItems="center"
        justifyContent="center">
        {!isSquare && (
          <Box paddingHorizontal={16} paddingVertical={6} tilt={-3} backgroundColor={scheme.pop}>
            <Print text={t('wrapped.finale')} size={28} width={270} color={scheme.ground} />
          </Box>
        )}
        <Rise>
          <Box tilt={pick(2.5, -2)}>
            <SummaryTicket summary={summary} width={296} rows={pick(4, 2)} />
          </Box>
        </Rise>
      </Box>
    </Poster>
  );
}
