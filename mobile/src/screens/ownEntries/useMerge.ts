import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/feedback/confirm';
import { showToast } from '../../components/feedback/toast';
import type { MergeOffer } from '../../domain/explore/likelyMatches';
import { useFormat } from '../../hooks/useFormat';
import { useStores } from '../../hooks/useStores';

/** Asks once, then merges. False when the user thinks better of it. */
export function useMerge(): (pair: MergeOffer) => Promise<boolean> {
  const { t } = useTranslation();
  const format = useFormat();
  const { ownEntries } = useStores();

  return async ({ entry, target }) => {
    const names = { name: entry.name, target: format.name(target) };
    const isSure = await confirm({
      title: t('ownEntries.confirmTitle', names),
      message: t('parkId' in entry ? 'ownEntries.confirmAttraction' : 'ownEntries.confirmPark'),
      confirmLabel: t('ownEntries.confirm'),
    });
    if (isSure) {
      await ownEntries.merge(entry.id, target.id);
      showToast({ message: t('ownEntries.merged', names) });
    }
    return isSure;
  };
}
