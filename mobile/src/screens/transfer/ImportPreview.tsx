import { compact } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Tabs from '../../components/Tabs';
import Text from '../../components/Text';
import { placesOf } from '../../domain/places/places';
import { listsRides, SAMPLE, type Column } from '../../domain/transfer/layout';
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
import AddUnknownButton from './AddUnknownButton';
import ColumnItem from './ColumnItem';
import DateOrderRow from './DateOrderRow';
import FillDownRow from './FillDownRow';
import ImportButton from './ImportButton';
import ImportTicket from './ImportTicket';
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
  const { catalog } = useStores();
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
    const unread = layout.columns.flatMap(({ role, heading, samples }, index) =>
      role || samples.length === 0 ? [] : heading || t('import.column', { number: index + 1 }),
    );
    if (tab === 'rides' && unread.length > 0) {
      return t('import.unread', { names: format.line(...unread.slice(0, SAMPLE.columns)) });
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

  const dateOrder = list.dates && <DateOrderRow {...list.dates} />;
  const isOrderAsked = list.dates?.order === null || preview.answers.dateOrder !== undefined;
  const header = (
    <>
      <ImportTicket fileName={preview.fileName} plan={plan} />
      {sheets.length > 1 && <SheetChoice sheets={sheets} sheetIndex={preview.sheetIndex} />}
      <Tabs
        tabs={tabs.map(value => ({
          value,
          label: t(`import.tabs.${value}`),
          count: counts[value],
        }))}
        current={tab}
        onChange={setWanted}
      />
      {hint() ? (
        <Text variant="detail" color="secondary">
          {hint()}
        </Text>
      ) : null}
      {tab === 'questions' && isOrderAsked && dateOrder}
      {tab === 'questions' && <AddUnknownButton names={list.names} />}
    </>
  );
  // What the file settled by itself comes after what the user has to.
  const footer = tab === 'questions' && (
    <>
      {!isOrderAsked && dateOrder}
      {list.fillDown && <FillDownRow current={list.fillDown} />}
    </>
  );

  return (
    <>
      <RowList<Item> header={header} footer={footer} items={items[tab]} renderItem={renderItem} />
      <ActionBar>
        <ImportButton {...plan.rows} />
      </ActionBar>
    </>
  );
}
