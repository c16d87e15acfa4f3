import type { CatalogPark } from '@hanken/contract';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { percentOf, WORLD, type Completion, type Scope } from '../../domain/progress/completion';
import { useFormat } from '../../hooks/useFormat';
import { useStores } from '../../hooks/useStores';

interface CompletionTools {
  /** Completion is over the catalog's parks alone, never the user's own. */
  parks: readonly CatalogPark[];
  nameOf(scope: Scope): string;
  /** `21 / 237 · 8%` */
  fractionOf(completion: Completion): string;
}

export function useCompletion(): CompletionTools {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    parks: useStore(useStores().catalog, state => state.catalog.parks),
    nameOf: scope =>
      scope === WORLD ? t('completion.world') : format.region({ country: scope, region: '' }),
    fractionOf(completion) {
      const { visited, total } = completion;
      const percent = percentOf(completion);
      return `${visited} / ${total} · ${visited > 0 && percent === 0 ? '<1' : percent}%`;
    },
  };
}
