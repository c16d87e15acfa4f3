import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ListRow from '../../components/ListRow';
import type { Scope } from '../../domain/progress/completion';
import { space } from '../../theme/tokens';
import { areaNamed } from './areaNamed';

interface AreaShortcutProps {
  query: string;
  onChoose: (scope: Scope) => void;
}

/** Few parks are named after their prefecture, so typing one offers the filter for it. */
export default function AreaShortcut({ query, onChoose }: AreaShortcutProps): ReactElement | null {
  const { t } = useTranslation();
  const scope = areaNamed(query);
  return scope ? (
    <ListRow
      icon="filter-variant"
      title={t('search.inArea', { area: t(`regions.${scope}`, { defaultValue: scope }) })}
      onPress={() => onChoose(scope)}
      style={styles.row}
    />
  ) : null;
}

const styles = StyleSheet.create({
  row: { marginHorizontal: space.gutter, marginBottom: space.sm },
});
