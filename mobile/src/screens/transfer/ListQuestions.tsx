import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { choose } from '../../components/feedback/choose';
import ListRow from '../../components/ListRow';
import { DATE_ORDERS } from '../../domain/transfer/dates';
import { FILL_DOWNS, type DateQuestion, type RideList } from '../../domain/transfer/rideList';
import { useFormat } from '../../hooks/useFormat';
import { useStores } from '../../hooks/useStores';

interface ListQuestionsProps {
  list: RideList;
}

/** The choices that bear on many rows at once. */
export default function ListQuestions({ list }: ListQuestionsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { importer } = useStores();
  const { dates, fillDown, names } = list;
  const unknown = names.filter(
    ({ kind, parkId, answer, candidateIds }) =>
      !answer && candidateIds.length === 0 && (kind === 'park' || parkId),
  );

  async function handleOrder({ example, readings, order }: DateQuestion): Promise<void> {
    const dateOrder = await choose(
      t('import.whichOrder', { example }),
      DATE_ORDERS.flatMap(value => {
        const date = readings[value];
        const hint = t(`import.orders.${value}`);
        return date ? { value, label: format.date(date), hint, selected: value === order } : [];
      }),
    );
    if (dateOrder) {
      await importer.answer({ dateOrder });
    }
  }

  async function handleFillDown(): Promise<void> {
    const chosen = await choose(
      t('import.blankDates'),
      FILL_DOWNS.map(value => ({
        value,
        label: t(`import.fillDowns.${value}`),
        selected: value === fillDown,
      })),
    );
    if (chosen) {
      await importer.answer({ fillDown: chosen });
    }
  }

  const handleAddAll = (): Promise<void> =>
    importer.answer({
      names: Object.fromEntries(unknown.map(({ key }) => [key, { kind: 'own' }])),
    });

  return (
    <>
      {dates && (
        <ListRow
          icon={dates.order ? 'calendar-check-outline' : 'help-circle'}
          highlight={dates.order ? undefined : 'accent'}
          title={dates.example}
          subtitle={t(dates.order ? `import.orders.${dates.order}` : 'import.orderOpen')}
          onPress={() => handleOrder(dates)}
        />
      )}
      {fillDown && (
        <ListRow
          icon="calendar-blank-outline"
          title={t('import.blankDates')}
          subtitle={t(`import.fillDowns.${fillDown}`)}
          onPress={handleFillDown}
        />
      )}
      {unknown.length > 1 && (
        <Button
          compact
          kind="outline"
          icon="plus"
          label={t('import.names.addAll', { count: unknown.length })}
          onPress={handleAddAll}
        />
      )}
    </>
  );
}
