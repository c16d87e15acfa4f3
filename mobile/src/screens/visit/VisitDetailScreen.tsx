import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { confirm } from '../../components/feedback/confirm';
import { present } from '../../components/feedback/overlays';
import { showToast } from '../../components/feedback/toast';
import IconButton from '../../components/IconButton';
import Screen from '../../components/layout/Screen';
import TopBar from '../../components/layout/TopBar';
import Surface from '../../components/Surface';
import { lockOnVisit } from '../../domain/pro/access';
import { timelineOf } from '../../domain/visits/timeline';
import { useGoBack } from '../../hooks/useGoBack';
import { useStores } from '../../hooks/useStores';
import { surfaces } from '../../theme/palette';
import { space } from '../../theme/tokens';
import Celebration from '../badges/Celebration';
import QueueTimer from '../ride/QueueTimer';
import LockNotice from './LockNotice';
import QuickActions from './QuickActions';
import TimelineRow from './TimelineRow';
import TimesSheet from './TimesSheet';
import { useFirstRides } from './useFirstRides';
import { useFollowTimeline } from './useFollowTimeline';
import { useGuardedEdit } from './useGuardedEdit';
import VisitHeader from './VisitHeader';
import { withVisit, type VisitScreenProps } from './withVisit';

function VisitDetailScreen({ visit }: VisitScreenProps<'VisitDetail'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { visits } = useStores();
  const items = useMemo(() => timelineOf(visit), [visit]);
  const firstRides = useFirstRides(visit);
  const follow = useFollowTimeline(items);
  const guarded = useGuardedEdit(visit);

  function handleTimes(): Promise<unknown> {
    return present(close => <TimesSheet visit={visit} onClose={close} />);
  }

  async function handleDelete(): Promise<void> {
    const question = { title: t('visit.deleteTitle'), message: t('visit.deleteMessage') };
    if (await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true })) {
      await visits.remove(visit.id);
      goBack();
      showToast({ message: t('visit.deleted') });
    }
  }

  return (
    <Screen>
      <TopBar overTitle={<Celebration />}>
        <IconButton
          icon="trash-can-outline"
          label={t('visit.delete')}
          onPress={guarded(handleDelete)}
        />
        <IconButton
          icon="share-variant"
          label={t('common.share')}
          onPress={() => navigation.navigate('Share', { visitId: visit.id })}
        />
      </TopBar>
      <Surface tone="light" style={styles.fill}>
        <FlatList
          {...follow}
          data={items}
          bounces={false}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => (
            <TimelineRow
              visit={pick(visit, ['id', 'entryAt', 'timeZone'])}
              item={item}
              isFirstRide={firstRides.has(item.id)}
              isLast={index === items.length - 1}
            />
          )}
          ListHeaderComponent={<VisitHeader visit={visit} />}
          ListEmptyComponent={
            <EmptyState
              icon="timeline-clock-outline"
              title={t('visit.emptyTitle')}
              hint={t('visit.emptyHint')}>
              {visit.status === 'active' && (
                <Button
                  compact
                  kind="outline"
                  label={t('visit.alreadyHome')}
                  onPress={handleTimes}
                />
              )}
            </EmptyState>
          }
        />
        <View style={[styles.actions, { marginBottom: Math.max(insets.bottom, space.sm) }]}>
          {visit.queue && <QueueTimer visitId={visit.id} queue={visit.queue} />}
          <LockNotice feature={lockOnVisit(visit, Date.now())} style={styles.lock} />
          <QuickActions
            visitId={visit.id}
            entryAt={visit.entryAt}
            isActive={visit.status === 'active'}
          />
        </View>
      </Surface>
    </Screen>
  );
}

export default withVisit(VisitDetailScreen);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Leaves room to scroll the last row out from under a toast.
  list: { paddingBottom: 56 },
  lock: { justifyContent: 'center' },
  actions: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: surfaces.light.card,
  },
});
