import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GENRE_ICONS, RECORD_ICONS } from '../../../components/icons';
import { TIMELINE, type TimelineRow } from '../../../domain/share/timelinePages';
import { useFormat } from '../../../hooks/useFormat';
import { usePlaces } from '../../../hooks/useLog';
import { PAPER } from '../../../theme/artwork';
import Box from '../poster/Box';
import { useScheme } from '../poster/frame';
import Glyph from '../poster/Glyph';
import Print from '../poster/Print';
import Snapshot from '../poster/Snapshot';

interface TimelineLineProps {
  row: TimelineRow;
  zone: string;
  isLast: boolean;
}

const DISC = 26;
const PHOTOS_SHOWN = 3;
const { textWidth: width, note } = TIMELINE;

export default function TimelineLine({
  row: { item, lines, height },
  zone,
  isLast,
}: TimelineLineProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const { deep } = useScheme();

  const entry = (title: string, detail: string): ReactElement => (
    <Box height={DISC} justifyContent="center">
      <Print text={title} size={13} width={width} lines={2} leading={1.15} color={PAPER.ink} />
      {detail !== '' && (
        <Print
          light
          text={detail}
          size={10}
          smallest={8.5}
          width={width}
          leading={1.25}
          color={PAPER.faint}
        />
      )}
    </Box>
  );

  function content(): ReactElement {
    switch (item?.kind) {
      case 'ride': {
        const { attractionId, count, waitMin, seat } = item.ride;
        const name = format.name(places.attraction(attractionId));
        const wait = waitMin !== null && t('visit.wait', { minutes: waitMin });
        return entry(count > 1 ? `${name} ×${count}` : name, format.line(wait, format.seat(seat)));
      }
      case 'meal':
        return entry(
          item.meal.item,
          item.meal.priceYen === null ? '' : format.yen(item.meal.priceYen),
        );
      case 'photos':
        return (
          <Box row gap={6}>
            {item.photos.slice(0, PHOTOS_SHOWN).map(photo => (
              <Snapshot key={photo.id} photo={photo} width={66} height={66} borderRadius={8} />
            ))}
            {item.photos.length > PHOTOS_SHOWN && (
              <Print text={`+${item.photos.length - PHOTOS_SHOWN}`} size={11} color={PAPER.faint} />
            )}
          </Box>
        );
      default:
        return (
          <Box minHeight={item ? DISC : 0} justifyContent="center">
            {lines.map((line, index) => (
              <Print
                key={index}
                light
                text={line}
                size={note.size}
                width={width}
                leading={note.line / note.size}
                color={PAPER.ink}
              />
            ))}
          </Box>
        );
    }
  }

  return (
    <Box row height={height} alignItems="stretch">
      <Box width={36} height={DISC} justifyContent="center">
        {item && <Print light text={format.time(item.at, zone)} size={11} color={PAPER.faint} />}
      </Box>
      <Box width={DISC} marginRight={10} alignItems="center">
        {item && (
          <Box
            width={DISC}
            height={DISC}
            borderRadius={DISC}
            alignItems="center"
            justifyContent="center"
            backgroundColor={deep}>
            <Glyph
              name={
                item.kind === 'ride'
                  ? GENRE_ICONS[places.attraction(item.ride.attractionId).genre]
                  : RECORD_ICONS[item.kind]
              }
              size={14}
              color={PAPER.white}
            />
          </Box>
        )}
        {!isLast && <Box flex={1} width={1} backgroundColor={PAPER.rule} />}
      </Box>
      <Box flex={1}>{content()}</Box>
    </Box>
  );
}
