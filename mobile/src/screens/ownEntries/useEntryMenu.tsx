import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { choose, type Option } from '../../components/feedback/choose';
import { confirm } from '../../components/feedback/confirm';
import { present } from '../../components/feedback/overlays';
import { showToast } from '../../components/feedback/toast';
import type { OwnEntry } from '../../domain/explore/likelyMatches';
import { useStores } from '../../hooks/useStores';
import RenameSheet from './RenameSheet';

/** Offers what can be done with one of the user's own entries, and does it. */
export function useEntryMenu(): (entry: OwnEntry, canDelete?: boolean) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ownEntries } = useStores();

  async function remove({ id, name }: OwnEntry): Promise<void> {
    const title = t('ownEntries.deleteTitle', { name });
    if (await confirm({ title, confirmLabel: t('common.delete'), destructive: true })) {
      await ownEntries.remove(id);
      showToast({ message: t('record.deleted') });
    }
  }

  return async (entry, canDelete) => {
    const actions: Option<() => unknown>[] = [
      {
        icon: 'pencil',
        label: t('ownEntries.rename'),
        value: () => present(close => <RenameSheet entry={entry} onClose={close} />),
      },
      {
        icon: 'call-merge',
        label: t('ownEntries.merge'),
        hint: t('ownEntries.mergeHint'),
        value: () => navigation.navigate('Merge', { entry }),
      },
    ];
    if (canDelete) {
      actions.push({
        icon: 'trash-can-outline',
        label: t('common.delete'),
        hint: t('ownEntries.deleteHint'),
        value: () => remove(entry),
      });
    }
    const action = await choose(entry.name, actions);
    await action?.();
  };
}
