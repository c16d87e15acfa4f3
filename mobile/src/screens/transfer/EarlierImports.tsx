import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import { reportError } from '../../components/feedback/reportError';
import Section from '../../components/layout/Section';
import ListRow from '../../components/ListRow';
import { receiptId, type Receipt } from '../../domain/transfer/receipts';
import { useFormat } from '../../hooks/useFormat';
import { usePhoneDate } from '../../hooks/usePhoneDate';
import { useStores } from '../../hooks/useStores';
import { useUndoImport } from './useUndoImport';

export default function EarlierImports(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const phoneDate = usePhoneDate();
  const { importer } = useStores();
  const { receipts } = useStore(importer.receipts);
  const undo = useUndoImport();
  useEffect(() => {
    importer.receipts.open().catch(reportError);
  }, [importer]);

  const summaryOf = ({ runs, rides, credits }: Receipt): string =>
    format.line(
      phoneDate(runs[0].at),
      rides > 0 && t('units.rides', { count: rides }),
      credits > 0 && t('import.creditCount', { count: credits }),
    );

  return receipts.length === 0 ? null : (
    <Section title={t('import.earlier')}>
      {receipts.map(receipt => (
        <ListRow
          key={receiptId(receipt)}
          title={receipt.fileName}
          subtitle={receipt.isFinished ? summaryOf(receipt) : t('import.interrupted')}
          highlight={receipt.isFinished ? undefined : 'danger'}>
          <Button
            compact
            kind="plain"
            label={t('common.undo')}
            aria-label={t('import.undoFile', { name: receipt.fileName })}
            onPress={() => undo(receipt)}
          />
        </ListRow>
      ))}
    </Section>
  );
}
