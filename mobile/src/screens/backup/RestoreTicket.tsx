import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Figure from '../../components/Figure';
import Ticket from '../../components/layout/Ticket';
import Text from '../../components/Text';
import { addsAnything } from '../../domain/backup/preview';
import { useFormat } from '../../hooks/useFormat';
import type { Preview } from '../../store/backup/inspectBackup';
import { space } from '../../theme/tokens';
import { usePhoneTime } from './usePhoneTime';

interface RestoreTicketProps {
  preview: Preview;
}

const FIGURES = ['visits', 'rides', 'photos'] as const;
const LINES = ['meals', 'notes', 'details', 'credits', 'ownEntries', 'badges', 'settings'] as const;

export default function RestoreTicket({ preview }: RestoreTicketProps): ReactElement {
  const { t } = useTranslation();
  const { line, number } = useFormat();
  const phoneTime = usePhoneTime();
  const { createdAt, gains, inFile } = preview;

  const stub = addsAnything(gains) ? (
    <>
      <Text role="heading" variant="section" color="accent">
        {t('restore.willAdd')}
      </Text>
      <View style={styles.figures}>
        {FIGURES.map(name => (
          <Figure key={name} value={number(gains[name])} label={t(`restore.gains.${name}`)} />
        ))}
      </View>
      {LINES.filter(name => gains[name] > 0).map(name => (
        <View key={name} accessible style={styles.line}>
          <Text variant="detail" style={styles.name}>
            {t(`restore.gains.${name}`)}
          </Text>
          <Text variant="label">{number(gains[name])}</Text>
        </View>
      ))}
    </>
  ) : (
    <>
      <Text role="heading" variant="strong">
        {t('restore.nothingNew')}
      </Text>
      <Text variant="detail" color="secondary">
        {t('restore.nothingNewHint')}
      </Text>
    </>
  );

  return (
    <Ticket stub={stub}>
      <Text role="heading" variant="section" color="secondary">
        {t('restore.madeOn')}
      </Text>
      <Text variant="headline">{phoneTime.date(createdAt)}</Text>
      <Text variant="detail" color="secondary">
        {line(
          phoneTime.time(createdAt),
          t('units.visits', { count: inFile.visits }),
          t('units.photos', { count: inFile.photos }),
        )}
      </Text>
    </Ticket>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, paddingBottom: space.sm },
  line: { flexDirection: 'row', gap: space.md },
  name: { flex: 1 },
});
