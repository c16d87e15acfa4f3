import { uniq, uniqBy } from 'es-toolkit';
import { memoByIdentity } from '../memo';
import type { Places } from '../places/places';
import { foldText } from '../search/fold';
import { countsByAttraction } from './timeline';
import type { MealLog, Visit } from './visit';

const SUGGESTIONS = 8;
const USUAL_RIDES = 3;

/** The open attractions ridden most on other visits. Today's rides never reorder them. */
export function usualRides(
  visit: Visit,
  totals: Readonly<Record<string, number>>,
  places: Places,
): string[] {
  const today = countsByAttraction(visit);
  return places
    .attractionsOf(visit.parkId)
    .map(({ id, closed }) => ({ id, count: closed ? 0 : (totals[id] ?? 0) - (today.get(id) ?? 0) }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .slice(0, USUAL_RIDES)
    .map(({ id }) => id);
}

/** Newest first, as are the suggestions. */
type History = readonly Visit[];

const distinctMeals = (history: History): MealLog[] =>
  uniqBy(
    history.flatMap(visit => visit.meals),
    meal => meal.item,
  );

const mealsOf = memoByIdentity((history: History) =>
  distinctMeals(history).map(meal => ({ meal, key: foldText(meal.item) })),
);
const companionsOf = memoByIdentity((history: History) =>
  uniq(history.flatMap(visit => visit.companions)).map(name => ({ name, key: foldText(name) })),
);

/** On a romaji keyboard, `ちゅｒ` is on its way to `ちゅろ`. */
const UNFINISHED_KANA = /([ぁ-ゖー])[a-zａ-ｚ]{1,2}$/;
const keyOf = (typed: string): string => foldText(typed.replace(UNFINISHED_KANA, '$1'));

export function earlierCompanions(history: History, chosen: string[], typed: string): string[] {
  const wanted = keyOf(typed);
  return companionsOf(history)
    .filter(({ name, key }) => key.includes(wanted) && !chosen.includes(name))
    .slice(0, SUGGESTIONS)
    .map(({ name }) => name);
}

/** With nothing typed, what was eaten at this park; then whatever matches, from any park. */
export function earlierMeals(history: History, parkId: string, typed: string): MealLog[] {
  if (typed === '') {
    return distinctMeals(history.filter(visit => visit.parkId === parkId)).slice(0, SUGGESTIONS);
  }
  const wanted = keyOf(typed);
  return mealsOf(history)
    .filter(({ meal, key }) => key.includes(wanted) && meal.item !== typed)
    .slice(0, SUGGESTIONS)
    .map(({ meal }) => meal);
}
