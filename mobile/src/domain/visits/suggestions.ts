import type { Places } from '../places/places';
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

/** The first few distinct values, so that a long history is rarely walked to its end. */
function firstDistinct<T>(
  history: readonly Visit[],
  valuesOf: (visit: Visit) => T[],
  keyOf: (value: T) => string,
): T[] {
  const found = new Map<string, T>();
  for (const visit of history) {
    for (const value of valuesOf(visit)) {
      if (found.size === SUGGESTIONS) {
        return [...found.values()];
      }
      found.set(keyOf(value), found.get(keyOf(value)) ?? value);
    }
  }
  return [...found.values()];
}

const contains = (text: string, typed: string): boolean =>
  text.toLowerCase().includes(typed.trim().toLowerCase());

/** From a history that is newest first, as are the results. */
export function earlierCompanions(
  history: readonly Visit[],
  chosen: string[],
  typed: string,
): string[] {
  return firstDistinct(
    history,
    visit => visit.companions.filter(name => !chosen.includes(name) && contains(name, typed)),
    name => name,
  );
}

/** With nothing typed, what was eaten at this park; then whatever matches, from any park. */
export function earlierMeals(history: readonly Visit[], parkId: string, typed: string): MealLog[] {
  return firstDistinct(
    history,
    visit =>
      typed === '' && visit.parkId !== parkId
        ? []
        : visit.meals.filter(({ item }) => item !== typed && contains(item, typed)),
    meal => meal.item,
  );
}
