import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Ticket from '../../components/layout/Ticket';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useLedger } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import { useMarkCount } from '../transfer/useMarkCount';
import { usePhoneTime } from './usePhoneTime';

interface BackupTicketProps {
  hint: string;
  /** The screen's main action. */
  children: ReactNode;
}

export default function BackupTicket({ hint, children }: BackupTicketProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const phoneTime = usePhoneTime();
  const last = useStore(useStores().backupStatus, state => state.lastBackup);
  const count = useLedger().entries.filter(({ entryAt }) => entryAt > (last?.at ?? '')).length;
  const marks = useMarkCount();
  const withoutVisits = marks > 0 ? t('import.creditCount', { count: marks }) : t('backup.empty');
  const withoutBackup = count > 0 ? t('backup.onlyHere', { count }) : withoutVisits;

  return (
    <Ticket
      stub={
        <View style={styles.stub}>
          <Text variant="detail" color="secondary">
            {hint}
          </Text>
          {children}
        </View>
      }>
      <View style={styles.top}>
        <Text role="heading" variant="section" color="secondary">
          {t('backup.last')}
        </Text>
        {last?.isComplete === false && <Tag label={t('backup.incomplete')} color="danger" />}
      </View>
      <Text variant="headline">{last ? phoneTime.date(last.at) : t('backup.none')}</Text>
      <Text variant="detail" color="secondary">
        {last
          ? format.line(phoneTime.time(last.at), count > 0 && t('backup.since', { count }))
          : withoutBackup}
      </Text>
    </Ticket>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stub: { gap: space.md, paddingBottom: space.xs },
});
