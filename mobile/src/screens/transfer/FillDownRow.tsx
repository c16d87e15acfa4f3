import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { choose } from '../../components/feedback/choose';
import ListRow from '../../components/ListRow';
import { FILL_DOWNS, type FillDown } from '../../domain/transfer/rideList';
import { useStores } from '../../hooks/useStores';

interface FillDownRowProps {
  current: FillDown;
}

export default function FillDownRow({ current }: FillDownRowProps): ReactElement {
  const { t } = useTranslation();
  const { importer } = useStores();

  async function handlePress(): Promise<void> {
    const fillDown = await choose(
      t('import.blankDates'),
      FILL_DOWNS.map(value => ({
        value,
        label: t(`import.fillDowns.${value}`),
        selected: value === current,
      })),
    );
    if (fillDown) {
      await importer.answer({ fillDown });
    }
  }

  return (
    <ListRow
      icon="calendar-blank-outline"
      title={t('import.blankDates')}
      subtitle={t(`import.fillDowns.${current}`)}
      onPress={handlePress}
    />
  );
}
