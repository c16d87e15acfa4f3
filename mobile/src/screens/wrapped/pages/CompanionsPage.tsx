import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SCHEMES } from '../../../theme/artwork';
import Balloons from '../../share/art/Balloons';
import Cloud from '../../share/art/Cloud';
import Amount from '../../share/poster/Amount';
import Box from '../../share/poster/Box';
import { COLUMN, MARGIN, usePick } from '../../share/poster/frame';
import Poster from '../../share/poster/Poster';
import Print from '../../share/poster/Print';
import Rise from '../../share/poster/Rise';
import Masthead from './Masthead';
import type { PageProps } from './page';
import RunnersUp from './RunnersUp';

const scheme = SCHEMES.pink;

export default function CompanionsPage({
  wrapped: { period, stats },
  showsNames,
}: PageProps): ReactElement {
  const { t } = useTranslation();
  const pick = usePick();
  const { companions, visitsInCompany } = stats;
  const [top, ...others] = companions;
  const width = pick(COLUMN, 176);
  const { lead, title, together } = showsNames
    ? { lead: t('wrapped.companions.lead'), title: top.id, together: top.count }
    : {
        lead: t('wrapped.companions.unnamedLead'),
        title: t('wrapped.companions.people', { count: companions.length }),
        together: visitsInCompany,
      };
  const art = (
    <>
      <Cloud {...pick({ x: -20, y: 330, scale: 1.7 }, { x: 290, y: 330, scale: 1.2 })} />
      <Cloud {...pick({ x: 290, y: 136, scale: 1.4 }, { x: 300, y: 64, scale: 0.8 })} />
      <Balloons
        {...pick({ x: 200, y: 362, scale: 0.9 }, { x: 284, y: 270, scale: 0.58 })}
        count={companions.length + 1}
      />
    </>
  );
  return (
    <Poster scheme={scheme} art={art}>
      <Masthead period={period} />
      <Box top={pick(380, 50)} bottom={16} left={MARGIN} gap={4} justifyContent="center">
        <Print caps text={lead} size={13} width={width} color={scheme.pop} />
        <Rise>
          <Print text={title} size={pick(48, 40)} width={width} lines={pick(2, 3)} />
        </Rise>
        <Amount
          value={together}
          unit={t('wrapped.visits', { count: together })}
          size={pick(56, 48)}
        />
        {showsNames && (
          <RunnersUp
            ranked={others.slice(0, 2)}
            nameOf={name => name}
            figureOf={count => t('wrapped.visitCount', { count })}
            width={width}
          />
        )}
      </Box>
    </Poster>
  );
}
