import type { Genre } from '@hanken/contract';
import { unguard, type Pace, type Row } from '@hanken/sheets';
import { compact, memoize } from 'es-toolkit';
import { isTimeZone } from '../time';
import { readDateColumn } from './dateColumn';
import { splitStamp } from './dates';
import { Groups, withoutDittos } from './groups';
import { keyOfHeading, ROLES, type Role } from './headings';
import { columnOf, type Layout } from './layout';
import { NameResolver, type Resolution } from './nameResolver';
import { isNamed, splitSuffix } from './names';
import { eachInSteps, stage, STEP } from './pace';
import {
  Problem,
  type Answers,
  type FillDown,
  type ListedRide,
  type RideList,
  type Surroundings,
  type UnresolvedRow,
} from './rideList';
import { createRideReader } from './rideReader';

const TOTAL = /^((grand |sub)?totals?|sum|[合総小累]?計)[:：]?$/i;
const PUNCTUATION = /^[-–—―=_*`~.: ]*$/;
const DATES_SHARE = 0.2;

const isOurFile = (layout: Layout): boolean => columnOf(layout, 'attractionId') >= 0;

/** The header again, as on each page of a printed list, a rule, or a row of totals. */
function isFurniture({ cells }: Row, { hasHeader, columns }: Layout): boolean {
  return (
    (hasHeader && cells.every((cell, index) => cell === (columns[index]?.heading ?? ''))) ||
    cells.every(cell => PUNCTUATION.test(cell)) ||
    TOTAL.test(cells.find(Boolean) ?? '')
  );
}

/** The rows of a ranking have nothing to do with their neighbours, nor have the app's own. */
function usualFillDown(layout: Layout): FillDown {
  const isRanking = layout.columns.some(({ heading }) =>
    /^(rank(ing)?|順位|ランク|ランキング)$/.test(keyOfHeading(heading)),
  );
  return isRanking || isOurFile(layout) ? 'never' : 'samePark';
}

/** The app's own file writes everything out, so a ditto mark there is someone's note. */
async function spellOut(layout: Layout, pace: Pace): Promise<Layout> {
  if (isOurFile(layout)) {
    return layout;
  }
  const body: Row[] = [];
  await eachInSteps(layout.body, STEP.rows, pace, row =>
    body.push(withoutDittos(row, body[body.length - 1])),
  );
  return { ...layout, body };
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
  const layout = await spellOut(written, stage(pace, 0, 0));
  const dates = await readDateColumn(layout, answers.dateOrder, stage(pace, 0, DATES_SHARE));
  const readRides = createRideReader(layout, dates, surroundings);
  const resolver = new NameResolver(surroundings, answers.names);
  const columns = Object.fromEntries(ROLES.map(role => [role, columnOf(layout, role)]));
  const fillDown = answers.fillDown ?? usualFillDown(layout);
  const listsCoasters = /coaster|コースター/i.test(
    layout.columns[columns.attraction]?.heading ?? '',
  );
  const usualGenre: Genre = listsCoasters ? 'coaster' : 'other';
  const zoneNamed = memoize((name: string) => (isTimeZone(name) ? name : null));
  const suffixOf = memoize((name: string) => splitSuffix(name)[1]);

  const groups = new Groups(fillDown);

  function readRow(row: Row, cell: (role: Role) => string): ListedRide[] | Problem {
    const listedPark = groups.park && outcomeForRow(groups.park);
    if (listedPark instanceof Problem) {
      return listedPark;
    }
    const name = cell('attraction');
    const genre = words.genres.get(cell('genre').toLowerCase()) ?? usualGenre;
    const attractionId = outcomeForRow(
      resolver.attraction(name, cell('attractionId'), listedPark, genre),
    );
    if (attractionId instanceof Problem) {
      return attractionId;
    }
    const parkId = resolver.parkOf(attractionId);
    if (!listedPark) {
      groups.arriveAt(parkId);
    }
    const isPartOfName = (): boolean =>
      resolver.newAttractions.has(attractionId) || isNamed(places.attraction(attractionId), name);
    return readRides({
      row: row.number,
      cells: row.cells,
      cell,
      parkId,
      attractionId,
      dateText: groups.date,
      timeZone: zoneNamed(cell('timeZone')) ?? resolver.zoneOf(parkId),
      suffix: suffixOf(name) && !isPartOfName() ? suffixOf(name) : '',
    });
  }

  const rides: ListedRide[] = [];
  const unresolved: UnresolvedRow[] = [];
  let [index, resolvedRows] = [0, 0];
  await eachInSteps(layout.body, STEP.rows, stage(pace, DATES_SHARE, 1), row => {
    const date = dates.texts[index++];
    if (isFurniture(row, layout)) {
      return;
    }
    const cell = (role: Role): string =>
      columns[role] < 0 ? '' : unguard(row.cells[columns[role]] ?? '');
    const [park, parkId] = [cell('park'), cell('parkId')];
    const zone = zoneNamed(cell('timeZone')) ?? surroundings.timeZone;
    const hasRide = Boolean(cell('attraction') || cell('attractionId'));
    groups.enter(row, {
      date,
      hasRide,
      park: park || parkId ? resolver.park(park, parkId, zone) : null,
    });
    const result = hasRide ? readRow(row, cell) : null;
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
  return {
    rowsRead: resolvedRows + unresolved.length,
    rides,
    unresolved: unresolved.sort((a, b) => a.row - b.row),
    names: [...resolver.questions.values()].filter(({ rows }) => rows > 0),
    dates: dates.question,
    fillDown: [...groups.datesOverBlanks].some(isDay) ? fillDown : null,
    newEntries: {
      parks: [...resolver.newParks.values()],
      attractions: [...resolver.newAttractions.values()],
    },
  };
}
