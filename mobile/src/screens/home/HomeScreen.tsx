import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AdSlot from '../../components/AdSlot';
import TabScreen from '../../components/layout/TabScreen';
import { useActiveVisit } from '../../hooks/useLog';
import BackupNotices from '../backup/BackupNotices';
import DailyStrip from '../community/DailyStrip';
import { useKeptMeal } from '../meal/useKeptMeal';
import MergeOffer from '../ownEntries/MergeOffer';
import QueueTimer from '../ride/QueueTimer';
import ActiveTicket from './ActiveTicket';
import CheckInPanel from './CheckInPanel';
import FaultNotice from './FaultNotice';
import LevelChip from './LevelChip';
import RecentVisits from './RecentVisits';
import RideAgain from './RideAgain';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const visit = useActiveVisit();
  useKeptMeal();
  return (
    <TabScreen title={t(visit ? 'home.today' : 'common.appName')} accessory={<LevelChip />}>
      <FaultNotice />
      <BackupNotices />
      {visit ? (
        <>
          <ActiveTicket visit={visit} />
          {visit.queue && <QueueTimer visit={visit} queue={visit.queue} />}
          <RideAgain visit={visit} />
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
