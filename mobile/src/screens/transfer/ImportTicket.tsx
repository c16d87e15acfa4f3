import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Figure from '../../components/Figure';
import Ticket from '../../components/layout/Ticket';
import Text from '../../components/Text';
import type { ImportPlan } from '../../domain/transfer/plan';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme/tokens';

interface ImportTicketProps {
  fileName: string;
  plan: ImportPlan;
  isDone?: boolean;
}

/** What an import adds, and what became of each of its rows. */
export default function ImportTicket({ fileName, plan, isDone }: ImportTicketProps): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { rows, rides, newVisits, credits } = plan;
  const lines = [
    [t(isDone ? 'import.rows.imported' : 'import.rows.toImport'), rows.imported],
    [t('import.rows.duplicate'), rows.duplicate],
    [t('import.rows.unresolved'), rows.unresolved],
    [t('import.rows.read'), rows.read],
  ] as const;

  return (
    <Ticket
      stub={lines.map(([label, count], index) => {
        const variant = index === lines.length - 1 ? 'label' : 'detail';
        return count === 0 && index < lines.length - 1 ? null : (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label} ${number(count)}`}
            style={styles.line}>
            <Text variant={variant} style={styles.label}>
              {label}
            </Text>
            <Text variant={variant}>{number(count)}</Text>
          </View>
        );
      })}>
      <Text role="heading" variant="section" color={isDone ? 'accent' : 'secondary'}>
        {t(isDone ? 'import.complete' : 'import.preview')}
      </Text>
      <Text variant="strong" numberOfLines={2}>
        {fileName}
      </Text>
      <View style={styles.figures}>
        {(rides > 0 || credits.length === 0) && (
          <>
            <Figure value={number(rides)} label={t('import.figures.rides')} />
            <Figure value={number(newVisits)} label={t('import.figures.visits')} />
          </>
        )}
        {credits.length > 0 && (
          <Figure value={number(credits.length)} label={t('import.figures.credits')} />
        )}
      </View>
    </Ticket>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  line: { flexDirection: 'row', gap: space.md },
  label: { flex: 1 },
});
