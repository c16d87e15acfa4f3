import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import type { Completion } from '../../domain/progress/completion';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme/tokens';

interface CompletionLinkProps {
  title: string;
  completion: Completion;
  onPress: () => void;
}

/** How far the user is through an area. It leads to the parks that are left. */
export default function CompletionLink({
  title,
  completion: { visited, total, remaining },
  onPress,
}: CompletionLinkProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const fraction = `${format.number(visited)} / ${format.number(total)}`;
  const left =
    remaining.length > 0
      ? t('search.left', { count: remaining.length, name: format.name(remaining[0]) })
      : t('search.noneLeft');
  return (
    <Touchable onPress={onPress}>
      <Card>
        <View style={styles.line}>
          <View style={styles.texts}>
            <Text variant="strong">{title}</Text>
            <Text variant="detail" color="secondary">
              {left}
            </Text>
          </View>
          <Text variant="button">{fraction}</Text>
          <Icon name="chevron-right" size={20} color="secondary" />
        </View>
        <View aria-hidden>
          <ProgressBar fraction={visited / Math.max(total, 1)} label={title} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  texts: { flex: 1 },
});
