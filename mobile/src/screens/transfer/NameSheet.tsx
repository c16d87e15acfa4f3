import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Sheet from '../../components/feedback/Sheet';
import SearchField from '../../components/forms/SearchField';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { NAME_LIMIT } from '../../domain/places/ownEntries';
import { fitsIn } from '../../domain/text';
import { finderOf } from '../../domain/transfer/names';
import type { NameAnswer, NameQuestion } from '../../domain/transfer/rideList';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';

interface NameSheetProps {
  title: string;
  question: Pick<NameQuestion, 'kind' | 'parkId' | 'candidateIds' | 'answer'>;
  /** Asks for a park that the file does not name, so it is the typed name that can be added. */
  isFollowUp?: boolean;
  onClose: (answer?: NameAnswer) => void;
}

export default function NameSheet({
  title,
  question,
  isFollowUp,
  onClose,
}: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const { catalog } = useStores();
  const [query, setQuery] = useState('');
  const { kind, parkId, answer } = question;
  const ids = query.trim() ? finderOf(places).choices(kind, query, parkId) : question.candidateIds;
  const chosenId = answer?.kind === 'entry' && answer.id;
  const typed = query.trim();
  const canAddTyped = isFollowUp && typed !== '' && fitsIn(typed, NAME_LIMIT);

  function whereIs(id: string): string {
    return kind === 'park'
      ? format.region(places.park(id))
      : format.name(places.park(places.attraction(id).parkId));
  }

  return (
    <Sheet
      title={title}
      onClose={() => onClose()}
      footer={
        !isFollowUp && (
          <View style={styles.buttons}>
            <Button
              compact
              kind="outline"
              label={t('import.names.skip')}
              onPress={() => onClose({ kind: 'skip' })}
              style={styles.button}
            />
            <Button
              compact
              kind={ids.length > 0 ? 'outline' : 'primary'}
              label={t('import.names.addOwn')}
              onPress={() => onClose({ kind: 'own' })}
              style={styles.button}
            />
          </View>
        )
      }>
      <SearchField
        label={t(kind === 'park' ? 'parkPicker.search' : 'rideForm.search')}
        value={query}
        autoFocus={isFollowUp}
        onChangeText={setQuery}
      />
      {ids.map(id => (
        <ListRow
          key={id}
          title={format.name(places[kind](id))}
          subtitle={format.line(whereIs(id), places[kind](id).closed && t('common.closed'))}
          highlight={id === chosenId ? 'text' : undefined}
          detail={id === chosenId && <Icon name="check" />}
          onPress={() => onClose({ kind: 'entry', id })}
        />
      ))}
      {ids.length === 0 && (query !== '' || !isFollowUp) && (
        <Text variant="detail" color="secondary">
          {t(query ? 'import.names.noMatch' : 'import.names.ownHint')}
        </Text>
      )}
      {canAddTyped && (
        <ListRow
          icon="plus"
          title={t('parkPicker.addNamed', { name: typed })}
          onPress={async () => onClose({ kind: 'entry', id: await catalog.addPark(typed) })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
