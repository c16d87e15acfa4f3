import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import type { UnresolvedRow } from '../../domain/transfer/rideList';

export default function UnresolvedItem({ row, cause, value }: UnresolvedRow): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={cause === 'skipped' ? 'minus-circle-outline' : 'alert-circle-outline'}
      title={t('import.rowNumber', { row })}
      subtitle={t(`importCauses.${cause}`, { value })}
    />
  );
}
