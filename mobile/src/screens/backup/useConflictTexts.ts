import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Conflict, VisitField } from '../../domain/backup/conflicts';
import type { PortableSettings } from '../../domain/backup/format';
import { localDateOf } from '../../domain/time';
import type { Visit } from '../../domain/visits/visit';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { themeColorOf } from '../../theme/accents';

interface ConflictTexts {
  subject: string;
  /** Where it is, such as the visit that holds it. */
  place: string;
  phone: string;
  backup: string;
}

type Part = string | false | null;

/** A name, and how one side's value reads. Of several parts, only those that differ are shown. */
type Reading<T> = [string, (side: T) => Part | Part[]];

export function useConflictTexts(conflict: Conflict): ConflictTexts {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const parkOf = (visit: Visit): string => format.name(places.park(visit.parkId));

  function texts<T>(
    place: string,
    sides: { phone: T; backup: T },
    [subject, read]: Reading<T>,
  ): ConflictTexts {
    const [phone, backup] = [sides.phone, sides.backup].map(side => [read(side)].flat());
    const differs = phone.map((part, index) => part !== backup[index]);
    const show = (parts: Part[]): string =>
      compact(parts.filter((_, index) => differs[index] || !differs.includes(true))).join('\n') ||
      t('restore.blank');
    return { subject, place, phone: show(phone), backup: show(backup) };
  }

  if (conflict.kind === 'ownEntry') {
    return texts(t('ownEntries.title'), conflict, [
      conflict.phone.name,
      entry => [entry.name, 'genre' in entry ? t(`genres.${entry.genre}`) : entry.timeZone],
    ]);
  }
  if (conflict.kind === 'setting') {
    const readings: Record<keyof PortableSettings, Reading<PortableSettings>> = {
      language: [t('profile.language'), ({ language }) => t(`profile.languages.${language}`)],
      themeColor: [
        t('themes.title'),
        ({ themeColor }) => t(`themes.names.${themeColorOf(themeColor, true)}`),
      ],
      dailyPhotosEnabled: [
        t('community.daily'),
        ({ dailyPhotosEnabled }) => t(dailyPhotosEnabled ? 'restore.on' : 'restore.off'),
      ],
    };
    return texts(t('profile.settings'), conflict, readings[conflict.field]);
  }

  const place = format.line(parkOf(conflict.visit), format.date(conflict.visit.date, 'short'));
  const time = (at: string): string => format.time(at, conflict.visit.timeZone);
  const dateAndTime = (at: string): string =>
    `${format.date(localDateOf(at, conflict.visit.timeZone), 'short')} ${time(at)}`;
  switch (conflict.kind) {
    case 'visit': {
      const readings: Record<VisitField, Reading<Visit>> = {
        parkId: [t('restore.park'), parkOf],
        entryAt: [t('visit.entryTime'), ({ entryAt }) => dateAndTime(entryAt)],
        exitAt: [t('visit.exitTime'), ({ exitAt }) => exitAt && dateAndTime(exitAt)],
        weather: [t('visit.weather'), ({ weather }) => weather && t(`weather.${weather}`)],
        companions: [t('visit.companions'), ({ companions }) => format.line(...companions)],
        note: [t('visit.dayNote'), ({ note }) => note],
      };
      return texts(place, conflict, readings[conflict.field]);
    }
    case 'rides': {
      const nameOf = (id: string): string => format.name(places.attraction(id));
      return texts(place, conflict, [
        nameOf(conflict.phone.attractionId),
        ({ attractionId, at, count, waitMin, seat, note }) => [
          nameOf(attractionId),
          time(at),
          t('units.rides', { count }),
          waitMin !== null && t('visit.wait', { minutes: waitMin }),
          format.seat(seat),
          note,
        ],
      ]);
    }
    case 'meals':
      return texts(place, conflict, [
        conflict.phone.item,
        ({ at, item, priceYen, photoId }) => [
          item,
          time(at),
          priceYen !== null && format.yen(priceYen),
          photoId && t('visit.photo'),
        ],
      ]);
    case 'notes':
      return texts(place, conflict, [t('visit.note'), ({ at, text }) => [time(at), text]]);
  }
}
