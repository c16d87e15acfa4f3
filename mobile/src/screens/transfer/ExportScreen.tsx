import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Icon, { type IconName } from '../../components/Icon';
import { RECORD_ICONS } from '../../components/icons';
import Page from '../../components/layout/Page';
import Screen from '../../components/layout/Screen';
import TopBar from '../../components/layout/TopBar';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { totalsOf } from '../../domain/progress/totals';
import { EXPORT_TABLES, type ExportTable } from '../../domain/transfer/exportTables';
import { useFormat } from '../../hooks/useFormat';
import { useLedger } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';
import FaultNotice from '../home/FaultNotice';
import ActionBar from './ActionBar';
import { useMarkCount } from './useMarkCount';

const ICONS: Record<ExportTable, IconName> = {
  rides: RECORD_ICONS.ride,
  visits: 'ticket-confirmation',
  meals: RECORD_ICONS.meal,
};

export default function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { exporter, jobs } = useStores();
  const format = useFormat();
  const ledger = useLedger();
  const marks = useMarkCount();
  const counts = { ...totalsOf(ledger), visits: ledger.entries.length };
  useEffect(() => jobs.cancel, [jobs]);

  return (
    <Screen>
      <TopBar title={t('export.title')} />
      {counts.visits + marks === 0 ? (
        <Page>
          <EmptyState icon="table" title={t('export.emptyTitle')} hint={t('export.emptyHint')} />
        </Page>
      ) : (
        <>
          <Page>
            <Text color="secondary">{t('export.intro')}</Text>
            <FaultNotice />
            {EXPORT_TABLES.map(table => (
              <ListRow
                key={table}
                icon={ICONS[table]}
                title={format.line(
                  t(`units.${table}`, { count: counts[table] }),
                  table === 'rides' && marks > 0 && t('import.creditCount', { count: marks }),
                )}
                subtitle={t(`export.hints.${table}`)}
                detail={<Icon name="export-variant" size={20} color="secondary" />}
                onPress={() => exporter.share([table])}
              />
            ))}
            <Text variant="detail" color="secondary">
              {t('export.noBackup')}
            </Text>
          </Page>
          <ActionBar>
            <Button
              icon="export-variant"
              label={t('export.all')}
              onPress={() => exporter.share(EXPORT_TABLES)}
            />
          </ActionBar>
        </>
      )}
    </Screen>
  );
}
