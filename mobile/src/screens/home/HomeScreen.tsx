import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AdSlot from '../../components/AdSlot';
import TabScreen from '../../components/layout/TabScreen';
import BackupNotices from '../backup/BackupNotices';
import Celebration from '../badges/Celebration';
import DailyStrip from '../community/DailyStrip';
import { useKeptMeal } from '../meal/useKeptMeal';
import MergeOffer from '../ownEntries/MergeOffer';
import QueueTimer from '../ride/QueueTimer';
import ActiveTicket from './ActiveTicket';
import CheckInPanel from './CheckInPanel';
import FaultNotice from './FaultNotice';
import LevelChip from './LevelChip';
import ParkHop from './ParkHop';
import RecentVisits from './RecentVisits';
import RideAgain from './RideAgain';
import { useActive } from './useActive';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const visit = useActive(active => pick(active, ['id', 'parkId', 'entryAt', 'queue']));
  useKeptMeal();
  // The key starts each visit at the top, where its ticket is.
  return (
    <TabScreen
      key={visit?.id}
      title={t(visit ? 'home.today' : 'common.appName')}
      overTitle={<Celebration />}
      accessory={<LevelChip />}>
      <FaultNotice />
      <BackupNotices />
      {visit ? (
        <>
          <ActiveTicket visit={visit} />
          {visit.queue && <QueueTimer visitId={visit.id} queue={visit.queue} />}
          <RideAgain visitId={visit.id} />
          <ParkHop parkId={visit.parkId} />
        </>
      ) : (
        <>
          <CheckInPanel />
          <MergeOffer />
          <DailyStrip />
        </>
      )}
      <RecentVisits />
      <AdSlot />
    </TabScreen>
  );
}
