import type { Genre } from '@hanken/contract';
import { unguard, type Pace, type Row } from '@hanken/sheets';
import { compact, memoize } from 'es-toolkit';
import type { Places } from '../places/places';
import { isTimeZone } from '../time';
import { readDateColumn } from './dateColumn';
import { splitStamp } from './dates';
import { Groups, usualFillDown, writesOut } from './groups';
import { ROLES } from './headings';
import { columnOf, type Layout } from './layout';
import { NameResolver, type Resolution } from './nameResolver';
import { finderOf, isNamed, splitSuffix } from './names';
import { eachInSteps, stage, STEP } from './pace';
import {
  Problem,
  type Answers,
  type ListedRide,
  type RideList,
  type Surroundings,
  type UnresolvedRow,
} from './rideList';
import { createRideReader, type Fields } from './rideReader';
import { spellOut } from './spellOut';

const DATES_SHARE = 0.2;
/** Of a list's known attractions, the share that makes it a list of coasters. */
const MOSTLY = 0.9;

function fieldReader(layout: Layout): (cells: string[]) => Fields {
  const blank = Object.fromEntries(ROLES.map(role => [role, ''])) as Fields;
  const roles = ROLES.filter(role => columnOf(layout, role) >= 0);
  const indexes = roles.map(role => columnOf(layout, role));
  return cells => {
    const fields = { ...blank };
    for (let at = 0; at < roles.length; at++) {
      fields[roles[at]] = unguard(cells[indexes[at]] ?? '');
    }
    return fields;
  };
}

/** For an attraction that the catalog lacks. Only as a coaster does it count as a credit. */
function usualGenre(layout: Layout, knownIds: string[], places: Places): Genre {
  const heading = layout.columns[columnOf(layout, 'attraction')]?.heading ?? '';
  const coasters = knownIds.filter(id => places.attraction(id).genre === 'coaster');
  return /coaster|credit|コースター/i.test(heading) || coasters.length / knownIds.length >= MOSTLY
    ? 'coaster'
    : 'other';
}

function outcomeForRow({ outcome, question }: Resolution): string | Problem {
  if (question) {
    question.rows += 1;
  }
  return outcome;
}

/** Reads every row of a list into rides, or into the reason why it can't be imported yet. */
export async function readList(
  written: Layout,
  answers: Answers,
  surroundings: Surroundings,
  pace: Pace,
): Promise<RideList> {
  const { places, words } = surroundings;
  const layout = await spellOut(written, finderOf(places), stage(pace, 0, 0));
  const dates = await readDateColumn(layout, answers.dateOrder, stage(pace, 0, DATES_SHARE));
  const readRides = createRideReader(layout, dates, surroundings);
  const resolver = new NameResolver(surroundings, answers.names);
  const fieldsOf = fieldReader(layout);
  const fillDown = answers.fillDown ?? usualFillDown(layout);
  const zoneNamed = memoize((name: string) => (isTimeZone(name) ? name : null));
  const suffixOf = memoize((name: string) => splitSuffix(name)[1]);
  const groups = new Groups(fillDown, columnOf(written, 'park') >= 0 && !writesOut(layout, 'park'));
  const attractionIds = new Set<string>();

  function readRow(row: Row, line: number, fields: Fields): ListedRide[] | Problem {
    const listedPark = groups.park && outcomeForRow(groups.park);
    if (listedPark instanceof Problem) {
      return listedPark;
    }
    const name = fields.attraction;
    const genre = words.genres.get(fields.genre.toLowerCase());
    const attractionId = outcomeForRow(
      resolver.attraction(name, fields.attractionId, listedPark, genre),
    );
    if (attractionId instanceof Problem) {
      return attractionId;
    }
    attractionIds.add(attractionId);
    const parkId = resolver.parkOf(attractionId);
    if (!listedPark) {
      groups.arriveAt(parkId);
    }
    const suffix = suffixOf(name);
    const isRemark =
      suffix &&
      !resolver.newAttractions.has(attractionId) &&
      !isNamed(places.attraction(attractionId), name);
    return readRides({
      row: row.number,
      cells: row.cells,
      line,
      fields,
      parkId,
      attractionId,
      dateText: groups.date,
      timeZone: zoneNamed(fields.timeZone) ?? resolver.zoneOf(parkId),
      suffix: isRemark ? suffix : '',
    });
  }

  const rides: ListedRide[] = [];
  const unresolved: UnresolvedRow[] = [];
  let resolvedRows = 0;
  await eachInSteps(layout.body, STEP.rows, stage(pace, DATES_SHARE, 1), (row, line) => {
    const fields = fieldsOf(row.cells);
    const { park, parkId } = fields;
    const zone = zoneNamed(fields.timeZone) ?? surroundings.timeZone;
    const hasRide = Boolean(fields.attraction || fields.attractionId);
    groups.enter(row, {
      date: dates.texts[line],
      hasRide,
      park: park || parkId ? resolver.park(park, parkId, zone) : null,
    });
    const result = hasRide ? readRow(row, line, fields) : null;
    if (result instanceof Problem) {
      unresolved.push({ ...result, row: row.number });
    } else if (result) {
      rides.push(...result);
      resolvedRows += 1;
    }
  });
  groups.idleRows.forEach(({ number, cells }) =>
    unresolved.push({ ...new Problem('noAttraction', compact(cells).join(', ')), row: number }),
  );

  const isDay = (text: string): boolean => dates.dateOf(splitStamp(text).day) !== null;
  const knownIds = [...attractionIds].filter(id => !resolver.newAttractions.has(id));
  const genre = usualGenre(layout, knownIds, places);
  return {
    rowsRead: resolvedRows + unresolved.length,
    rides,
    unresolved: unresolved.sort((a, b) => a.row - b.row),
    names: [...resolver.questions.values()].filter(({ rows }) => rows > 0),
    dates: dates.question,
    fillDown: [...groups.datesOverBlanks].some(isDay) ? fillDown : null,
    newEntries: {
      parks: [...resolver.newParks.values()],
      attractions: [...resolver.newAttractions.values()].map(entry => ({
        ...entry,
        genre: entry.genre ?? genre,
      })),
    },
  };
}
