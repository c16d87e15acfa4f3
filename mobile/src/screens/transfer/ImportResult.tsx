import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Section from '../../components/layout/Section';
import { useGoBack } from '../../hooks/useGoBack';
import type { Result } from '../../store/transfer/importStore';
import ActionBar from './ActionBar';
import ImportTicket from './ImportTicket';
import RowList from './RowList';
import UnresolvedItem from './UnresolvedItem';
import { useUndoImport } from './useUndoImport';

export default function ImportResult({ plan, receipt, unresolved }: Result): ReactElement {
  const { t } = useTranslation();
  const undo = useUndoImport();
  return (
    <>
      <RowList
        items={unresolved}
        renderItem={row => <UnresolvedItem {...row} />}
        header={
          <>
            <ImportTicket isDone fileName={receipt.fileName} plan={plan} />
            <Button compact kind="plain" label={t('import.undo')} onPress={() => undo(receipt)} />
            {unresolved.length > 0 && <Section title={t('import.tabs.faults')} />}
          </>
        }
      />
      <ActionBar>
        <Button label={t('common.done')} onPress={useGoBack()} />
      </ActionBar>
    </>
  );
}
