import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/Icon';
import IconDisc from '../../components/IconDisc';
import { GENRE_ICONS, RECORD_ICONS } from '../../components/icons';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { photosIn, type TimelineItem } from '../../domain/visits/timeline';
import type { Visit } from '../../domain/visits/visit';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { surfaces } from '../../theme/palette';
import { size, space } from '../../theme/tokens';
import PhotoGrid from '../photos/PhotoGrid';
import PhotoTime from '../photos/PhotoTime';
import { useGuardedEdit } from './useGuardedEdit';

interface TimelineRowProps {
  visit: Pick<Visit, 'id' | 'entryAt' | 'timeZone'>;
  item: TimelineItem;
  isFirstRide: boolean;
  isLast: boolean;
}

interface Content {
  icon: IconName;
  title?: string;
  detail?: string;
  words?: string;
  onEdit?: () => void;
}

const DISC = 36;

function TimelineRow({ visit, item, isFirstRide, isLast }: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const places = usePlaces();
  const guarded = useGuardedEdit(visit);
  const visitId = visit.id;

  function describe(): Content {
    switch (item.kind) {
      case 'ride': {
        const { attractionId, count, waitMin, seat, note } = item.ride;
        const attraction = places.attraction(attractionId);
        return {
          icon: GENRE_ICONS[attraction.genre],
          title: format.name(attraction) + (count > 1 ? ` × ${count}` : ''),
          detail: format.line(
            waitMin !== null && t('visit.wait', { minutes: waitMin }),
            format.seat(seat),
          ),
          words: note,
          onEdit: () => navigation.navigate('RideForm', { visitId, rideId: item.id }),
        };
      }
      case 'meal':
        return {
          icon: RECORD_ICONS.meal,
          title: item.meal.item,
          detail: item.meal.priceYen === null ? '' : format.yen(item.meal.priceYen),
          onEdit: () => navigation.navigate('MealForm', { visitId, mealId: item.id }),
        };
      case 'note':
        return {
          icon: RECORD_ICONS.note,
          words: item.note.text,
          onEdit: () => navigation.navigate('NoteForm', { visitId, noteId: item.id }),
        };
      case 'photos':
        return {
          icon: RECORD_ICONS.photos,
          title: t('units.photos', { count: item.photos.length }),
        };
    }
  }

  const { icon, title, detail, words, onEdit } = describe();
  const photos = photosIn(item);
  const texts = (
    <>
      {title ? (
        <View style={styles.titleLine}>
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          {isFirstRide && <Tag label={t('visit.firstRide')} />}
        </View>
      ) : null}
      {detail ? (
        <Text variant="detail" color="secondary">
          {detail}
        </Text>
      ) : null}
      {words ? <Text variant={title ? 'detail' : 'body'}>{words}</Text> : null}
    </>
  );

  return (
    <View style={styles.row}>
      <Text variant="detail" color="secondary" maxFontSizeMultiplier={1.2} style={styles.time}>
        {format.time(item.at, visit.timeZone)}
      </Text>
      <View style={styles.rail}>
        <IconDisc icon={icon} kind="primary" size={DISC} />
        {!isLast && <View style={styles.thread} />}
      </View>
      <View style={styles.body}>
        {onEdit ? (
          <Touchable onPress={guarded(onEdit)} style={styles.texts}>
            {texts}
          </Touchable>
        ) : (
          <PhotoTime
            visit={visit}
            photos={photos}
            accessibilityHint={t('photos.changeTime')}
            style={styles.texts}>
            {texts}
          </PhotoTime>
        )}
        {photos.length > 0 && <PhotoGrid photos={photos} />}
      </View>
    </View>
  );
}

// A save builds every item anew, around records that are mostly the same.
export default memo(TimelineRow, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: space.gutter },
  time: { width: 48, paddingTop: space.md, fontVariant: ['tabular-nums'] },
  rail: { alignItems: 'center', gap: space.xs, paddingTop: space.xs },
  thread: { flex: 1, width: 1, backgroundColor: surfaces.light.border },
  body: { flex: 1, gap: space.xs, paddingLeft: space.md, paddingBottom: space.gutter },
  texts: { minHeight: size.touch, justifyContent: 'center', gap: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
