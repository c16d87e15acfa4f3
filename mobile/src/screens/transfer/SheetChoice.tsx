import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { choose } from '../../components/feedback/choose';
import ListRow from '../../components/ListRow';
import { useStores } from '../../hooks/useStores';
import type { Draft } from '../../store/transfer/preview';

type SheetChoiceProps = Pick<Draft, 'sheets' | 'sheetIndex'>;

export default function SheetChoice({ sheets, sheetIndex }: SheetChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { importer } = useStores();

  async function handlePress(): Promise<void> {
    const index = await choose(
      t('import.sheet'),
      sheets.map(({ name, layout }, value) => ({
        value,
        label: name,
        hint: t('import.rowCount', { count: layout.body.length }),
        selected: value === sheetIndex,
      })),
    );
    if (index !== undefined && index !== sheetIndex) {
      await importer.chooseSheet(index);
    }
  }

  return (
    <ListRow
      icon="table-multiple"
      title={sheets[sheetIndex].name}
      subtitle={t('import.sheetOf', { number: sheetIndex + 1, total: sheets.length })}
      onPress={handlePress}
    />
  );
}
