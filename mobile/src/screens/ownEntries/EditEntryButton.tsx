import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import IconButton from '../../components/IconButton';
import { findOwnEntry } from '../../domain/explore/ownEdits';
import { useStores } from '../../hooks/useStores';
import { useEntryMenu } from './useEntryMenu';

interface EditEntryButtonProps {
  entryId: string;
}

/** Shows only for one of the user's own entries. */
export default function EditEntryButton({ entryId }: EditEntryButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const entry = useStore(useStores().catalog.own, own => findOwnEntry(own, entryId));
  const openMenu = useEntryMenu();
  return entry ? (
    <IconButton icon="pencil" label={t('ownEntries.edit')} onPress={() => openMenu(entry)} />
  ) : null;
}
