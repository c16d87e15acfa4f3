import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { isNamed } from '../../domain/transfer/names';
import type { NameQuestion } from '../../domain/transfer/rideList';
import { usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';

interface AddUnknownButtonProps {
  names: NameQuestion[];
}

/** Answers at once for the names that resemble nothing in the catalog, then for those that do. */
export default function AddUnknownButton({ names }: AddUnknownButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { importer } = useStores();
  const places = usePlaces();
  const unlisted = names.filter(
    ({ kind, name, parkId, answer, candidateIds }) =>
      !answer &&
      (kind === 'park' || parkId) &&
      !candidateIds.some(id => isNamed(places[kind](id), name)),
  );
  const unknown = unlisted.filter(({ candidateIds }) => candidateIds.length === 0);
  const [label, questions] =
    unknown.length > 1 ? (['addAll', unknown] as const) : (['addRest', unlisted] as const);
  const handlePress = (): Promise<void> =>
    importer.answer({
      names: Object.fromEntries(questions.map(({ key }) => [key, { kind: 'own' }])),
    });

  return questions.length < 2 ? null : (
    <Button
      compact
      kind="outline"
      icon="plus"
      label={t(`import.names.${label}`, { count: questions.length })}
      onPress={handlePress}
    />
  );
}
