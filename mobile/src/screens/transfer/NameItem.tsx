import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { present } from '../../components/feedback/overlays';
import type { IconName } from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { isNamed } from '../../domain/transfer/names';
import type { NameAnswer, NameQuestion } from '../../domain/transfer/rideList';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';
import NameSheet from './NameSheet';

interface NameItemProps {
  question: NameQuestion;
}

const ICONS: Record<NameAnswer['kind'], IconName> = {
  entry: 'check-circle-outline',
  own: 'plus-circle-outline',
  skip: 'minus-circle-outline',
};

export default function NameItem({ question }: NameItemProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const { importer } = useStores();
  const { key, kind, name, parkId, answer, candidateIds, rows } = question;

  async function ask(): Promise<NameAnswer | undefined> {
    const given = await present<NameAnswer>(close => (
      <NameSheet title={t(`import.names.${kind}`, { name })} question={question} onClose={close} />
    ));
    if (given?.kind !== 'own' || kind === 'park' || parkId) {
      return given;
    }
    const park = await present<NameAnswer>(close => (
      <NameSheet
        isFollowUp
        title={t('import.names.whereOwn', { name })}
        question={{ kind: 'park', parkId: null, candidateIds: [], answer: null }}
        onClose={close}
      />
    ));
    return park?.kind === 'entry' ? { kind: 'own', parkId: park.id } : undefined;
  }

  async function handlePress(): Promise<void> {
    const given = await ask();
    if (given) {
      await importer.answer({ names: { [key]: given } });
    }
  }

  function status(): string {
    if (answer?.kind === 'entry') {
      return t('import.names.readAs', { name: format.name(places[kind](answer.id)) });
    }
    if (answer) {
      return t(answer.kind === 'own' ? 'import.names.own' : 'import.names.skipped');
    }
    const candidates = candidateIds.map(id => places[kind](id));
    if (candidates.length > 0 && !candidates.some(entry => isNamed(entry, name))) {
      return t('import.names.maybe', { name: format.name(candidates[0]) });
    }
    return t(candidateIds.length > 0 ? `import.names.choose.${kind}` : 'import.names.notListed');
  }

  const whereId =
    kind === 'attraction' && answer?.kind === 'entry'
      ? places.attraction(answer.id).parkId
      : parkId;
  const extent = format.line(
    whereId && format.name(places.park(whereId)),
    t('import.rowCount', { count: rows }),
  );
  return (
    <ListRow
      icon={answer ? ICONS[answer.kind] : 'help-circle'}
      highlight={answer ? undefined : 'accent'}
      title={name}
      subtitle={whereId ? `${status()}\n${extent}` : format.line(status(), extent)}
      onPress={handlePress}
    />
  );
}
