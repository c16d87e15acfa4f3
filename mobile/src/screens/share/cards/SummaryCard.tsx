import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FESTIVE, SCHEMES } from '../../../theme/artwork';
import Cloud from '../art/Cloud';
import Coaster from '../art/Coaster';
import FerrisWheel from '../art/FerrisWheel';
import { usePick } from '../poster/frame';
import Poster from '../poster/Poster';
import { recolored, type CardProps } from './card';
import Centrepiece from './Centrepiece';
import SummaryTicket from './SummaryTicket';
import { useSummaries } from './useSummaries';

export default function SummaryCard({ material, options }: CardProps): ReactElement {
  const { t } = useTranslation();
  const pick = usePick();
  const { ofVisit, ofPeriod } = useSummaries();
  const { isOfVisit, visit, period } = material;
  const scheme = recolored(SCHEMES.blue, options);
  const { soft, ground, pop } = scheme;
  const names = visit.companions.join(t('cards.nameSeparator'));
  const remarks = compact([
    isOfVisit &&
      options.showsNames &&
      names && { text: t('cards.with', { names }), lines: pick(2, 1) },
    isOfVisit && options.showsNotes && visit.note && { text: visit.note, lines: pick(4, 2) },
  ]);
  const art = (
    <>
      <Cloud x={-10} y={pick(84, 44)} scale={pick(1.5, 1)} />
      <FerrisWheel
        {...pick({ x: 284, y: 116, scale: 1.3 }, { x: 290, y: 80 })}
        steel={soft}
        sky={ground}
        gondolas={[pop, FESTIVE[1], FESTIVE[2]]}
      />
      <Coaster x={pick(-70, -50)} y={pick(700, 400)} track={soft} supports={soft} train={pop} />
    </>
  );
  return (
    <Poster scheme={scheme} art={art}>
      <Centrepiece>
        <SummaryTicket
          summary={isOfVisit ? ofVisit(visit) : ofPeriod(period, material.stats)}
          width={pick(312, 300)}
          rows={pick(6, 4) - remarks.length}
          remarks={remarks}
        />
      </Centrepiece>
    </Poster>
  );
}
