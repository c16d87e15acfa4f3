import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Ticket from '../../components/layout/Ticket';
import Text from '../../components/Text';
import { space } from '../../theme/tokens';

/** A picture of the kind of list that can be imported. */
export default function ExampleTable(): ReactElement {
  const { t } = useTranslation();
  const example = t('import.example', { returnObjects: true });
  const columns = [
    [t('columns.date'), example.day, example.day, '2019'],
    [t('columns.park'), example.park, example.park, example.otherPark],
    [t('visit.ride'), example.first, example.second, example.third],
    [t('columns.count'), '3', '1', ''],
  ];
  return (
    <Ticket
      stub={
        <>
          <Text variant="label">{t('import.formats')}</Text>
          <Text variant="detail" color="secondary">
            {t('import.limits')}
          </Text>
        </>
      }>
      <View aria-hidden style={styles.table}>
        {columns.map(cells => (
          <View key={cells[0]} style={styles.column}>
            {cells.map((cell, row) => (
              <Text
                key={row}
                variant={row === 0 ? 'caption' : 'label'}
                color={row === 0 ? 'secondary' : 'text'}
                maxFontSizeMultiplier={1}
                numberOfLines={1}>
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </Ticket>
  );
}

const styles = StyleSheet.create({
  table: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingTop: space.xs,
  },
  column: { flexShrink: 1, gap: space.sm },
});
