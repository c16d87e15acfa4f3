import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import type { NameQuestion } from '../../domain/transfer/rideList';
import { useStores } from '../../hooks/useStores';

interface AddUnknownButtonProps {
  names: NameQuestion[];
}

/** Answers at once for all the names that resemble nothing in the catalog. */
export default function AddUnknownButton({ names }: AddUnknownButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { importer } = useStores();
  const unknown = names.filter(
    ({ kind, parkId, answer, candidateIds }) =>
      !answer && candidateIds.length === 0 && (kind === 'park' || parkId),
  );
  const handlePress = (): Promise<void> =>
    importer.answer({
      names: Object.fromEntries(unknown.map(({ key }) => [key, { kind: 'own' }])),
    });

  return unknown.length < 2 ? null : (
    <Button
      compact
      kind="outline"
      icon="plus"
      label={t('import.names.addAll', { count: unknown.length })}
      onPress={handlePress}
    />
  );
}
