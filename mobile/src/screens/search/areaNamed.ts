import { once } from 'es-toolkit';
import type { Scope } from '../../domain/progress/completion';
import { foldText } from '../../domain/search/fold';
import { regions as english } from '../../locales/en/regions';
import { regions as japanese } from '../../locales/ja/regions';

const areasByName = once(() => {
  const areas = new Map<string, Scope>();
  for (const [scope, name] of [english.regions, japanese.regions].flatMap(Object.entries<string>)) {
    areas.set(foldText(name), scope).set(foldText(name.replace(/[都府県]$/, '')), scope);
  }
  return areas;
});

/** The prefecture or country that has just this name, in either language. */
export function areaNamed(text: string): Scope | undefined {
  return areasByName().get(foldText(text));
}
