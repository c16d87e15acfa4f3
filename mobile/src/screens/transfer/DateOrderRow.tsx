import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { choose } from '../../components/feedback/choose';
import ListRow from '../../components/ListRow';
import { DATE_ORDERS } from '../../domain/transfer/dates';
import type { DateQuestion } from '../../domain/transfer/rideList';
import { useFormat } from '../../hooks/useFormat';
import { useStores } from '../../hooks/useStores';

export default function DateOrderRow({ example, readings, order }: DateQuestion): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { importer } = useStores();
  const reading = order && readings[order];

  async function handlePress(): Promise<void> {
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

  return (
    <ListRow
      icon={order ? 'calendar-check-outline' : 'help-circle'}
      highlight={order ? undefined : 'accent'}
      title={example}
      subtitle={
        order
          ? format.line(reading && format.date(reading, 'short'), t(`import.orders.${order}`))
          : t('import.orderOpen')
      }
      onPress={handlePress}
    />
  );
}
