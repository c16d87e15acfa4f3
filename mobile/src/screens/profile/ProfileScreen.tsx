import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TabScreen from '../../components/layout/TabScreen';
import Tag from '../../components/Tag';
import { useIsPro } from '../../hooks/usePro';
import BadgeSection from '../badges/BadgeSection';
import Celebration from '../badges/Celebration';
import SubscriptionSection from '../pro/SubscriptionSection';
import LevelCard from './LevelCard';
import Settings from './Settings';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const isPro = useIsPro();
  // The settings start below the fold, so the first frame does not wait for them.
  const isFilled = useDeferredValue(true, false);
  return (
    <TabScreen
      title={t('tabs.Profile')}
      overTitle={<Celebration />}
      accessory={isPro && <Tag label={t('pro.short')} />}>
      <LevelCard />
      <BadgeSection />
      <SubscriptionSection />
      {isFilled && <Settings />}
    </TabScreen>
  );
}
