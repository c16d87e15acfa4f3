import { uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PREFECTURES } from '../../components/charts/prefectures';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import Sheet from '../../components/feedback/Sheet';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { JAPAN } from '../../domain/places/places';
import { completionOf, WORLD, type Scope } from '../../domain/progress/completion';
import { useLedger } from '../../hooks/useLog';
import { useCompletion } from './useCompletion';

interface ScopeSheetProps {
  scope: Scope;
  onClose: (scope?: Scope) => void;
}

const GROUPS = ['prefectures', 'countries'] as const;

export default function ScopeSheet({ scope, onClose }: ScopeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { parks, nameOf, fractionOf } = useCompletion();
  const visited = useLedger().parks;
  const scopes = {
    prefectures: PREFECTURES.map(({ code }) => code),
    countries: uniq(parks.map(park => park.country)).filter(code => code !== JAPAN.country),
  };
  const [group, setGroup] = useState(GROUPS[scopes.countries.includes(scope) ? 1 : 0]);
  const rowFor = (value: Scope): ReactElement => (
    <ListRow
      key={value}
      title={nameOf(value)}
      highlight={value === scope ? 'text' : undefined}
      detail={<Text variant="detail">{fractionOf(completionOf(parks, visited, value))}</Text>}
      onPress={() => onClose(value)}
    />
  );
  return (
    <Sheet title={t('completion.scope')} onClose={onClose}>
      {[JAPAN.country, WORLD].map(rowFor)}
      <ChipRow>
        {GROUPS.map(name => (
          <Chip
            key={name}
            role="radio"
            label={t(`completion.${name}`)}
            selected={name === group}
            onPress={() => setGroup(name)}
          />
        ))}
      </ChipRow>
      {scopes[group].map(rowFor)}
    </Sheet>
  );
}
