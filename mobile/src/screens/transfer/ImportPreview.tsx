import { compact } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import Text from '../../components/Text';
import { placesOf } from '../../domain/places/places';
import { listsRides, type Column } from '../../domain/transfer/layout';
import { withNewEntries } from '../../domain/transfer/plan';
import {
  awaitsAnswer,
  type ListedRide,
  type NameQuestion,
  type UnresolvedRow,
} from '../../domain/transfer/rideList';
import { useFormat } from '../../hooks/useFormat';
import { useStores } from '../../hooks/useStores';
import type { Preview } from '../../store/transfer/preview';
import ActionBar from './ActionBar';
import ColumnItem from './ColumnItem';
import ImportButton from './ImportButton';
import ImportTicket from './ImportTicket';
import ListQuestions from './ListQuestions';
import NameItem from './NameItem';
import RideItem from './RideItem';
import RowList from './RowList';
import SheetChoice from './SheetChoice';
import UnresolvedItem from './UnresolvedItem';

interface ImportPreviewProps {
  preview: Preview;
}

type Tab = 'questions' | 'rides' | 'columns' | 'faults';
type Item = NameQuestion | ListedRide | Column | UnresolvedRow;

export default function ImportPreview({ preview }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { importer, catalog } = useStores();
  const { layout, list, plan, sheets, destination } = preview;
  const hasGuesses = layout.columns.some(({ isGuess }) => isGuess);
  const [wanted, setWanted] = useState<Tab>(
    hasGuesses || !listsRides(layout) ? 'columns' : 'questions',
  );

  const items = useMemo(
    () => ({
      questions: list.names,
      rides: [...plan.additions.flatMap(({ rides }) => rides), ...plan.credits],
      columns: layout.columns,
      faults: list.unresolved.filter(row => !awaitsAnswer(row)),
    }),
    [layout, list, plan],
  );
  const places = useMemo(
    () => placesOf(catalog.getState().catalog, withNewEntries(destination.own, plan)),
    [catalog, destination, plan],
  );
  const counts: Partial<Record<Tab, number>> = {
    questions:
      list.names.filter(({ answer }) => !answer).length + Number(list.dates?.order === null),
    faults: items.faults.length,
  };
  const tabs = compact<Tab | false | null>([
    (list.names.length > 0 || list.dates || list.fillDown) && 'questions',
    'rides',
    'columns',
    listsRides(layout) && items.faults.length > 0 && 'faults',
  ]);
  const tab = tabs.includes(wanted) ? wanted : 'rides';

  function hint(): string | undefined {
    if (tab === 'columns') {
      const usual = hasGuesses ? 'import.guessed' : 'import.columnsHint';
      return t(listsRides(layout) ? usual : 'import.pickAttractionColumn');
    }
    if (tab === 'rides' && items.rides.length === 0) {
      return t(plan.rows.unresolved > 0 ? 'import.noneResolved' : 'import.allDuplicates');
    }
  }

  function renderItem(item: Item, index: number): ReactElement {
    if ('candidateIds' in item) {
      return <NameItem question={item} />;
    }
    if ('heading' in item) {
      return <ColumnItem column={item} index={index} />;
    }
    if ('cause' in item) {
      return <UnresolvedItem {...item} />;
    }
    return <RideItem ride={item} previous={items.rides[index - 1]} places={places} />;
  }

  const header = (
    <>
      <ImportTicket fileName={preview.fileName} plan={plan} />
      {sheets.length > 1 && <SheetChoice sheets={sheets} sheetIndex={preview.sheetIndex} />}
      <ChipRow role="radiogroup" aria-label={t('import.preview')}>
        {tabs.map(name => (
          <Chip
            key={name}
            role="radio"
            label={compact([
              t(`import.tabs.${name}`),
              counts[name] && format.number(counts[name]),
            ]).join(' ')}
            selected={name === tab}
            onPress={() => setWanted(name)}
          />
        ))}
      </ChipRow>
      {hint() ? (
        <Text variant="detail" color="secondary">
          {hint()}
        </Text>
      ) : null}
      {tab === 'questions' && <ListQuestions list={list} />}
    </>
  );

  return (
    <>
      <RowList<Item> header={header} items={items[tab]} renderItem={renderItem} />
      <ActionBar jobs={importer.jobs}>
        <ImportButton {...plan.rows} />
      </ActionBar>
    </>
  );
}
