import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Sheet from '../../components/feedback/Sheet';
import Icon from '../../components/Icon';
import Section from '../../components/layout/Section';
import ListRow from '../../components/ListRow';
import { yearsVisited } from '../../domain/stats/overview';
import { ALL_TIME, yearOf, type Period } from '../../domain/stats/period';
import { useLedger } from '../../hooks/useLog';
import MonthGrid from './MonthGrid';
import YearStrip from './YearStrip';

interface PeriodSheetProps {
  period: Period;
  onClose: (period?: Period) => void;
}

export default function PeriodSheet({ period, onClose }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const [latest] = yearsVisited(useLedger().entries);
  const [year, setYear] = useState(yearOf(period) || latest);
  const rowFor = (value: Period, title: string): ReactElement => (
    <ListRow
      title={title}
      highlight={value === period ? 'text' : undefined}
      detail={value === period && <Icon name="check" />}
      onPress={() => onClose(value)}
    />
  );
  return (
    <Sheet title={t('stats.period')} onClose={onClose}>
      {rowFor(ALL_TIME, t('stats.allTime'))}
      <Section title={t('stats.yearOrMonth')}>
        <YearStrip year={year} onChange={setYear} />
        {rowFor(year, t('stats.wholeYear', { year }))}
        <MonthGrid year={year} selected={period} onChoose={onClose} />
      </Section>
    </Sheet>
  );
}
