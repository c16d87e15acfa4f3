import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { space } from '../../theme/tokens';
import IconButton from '../IconButton';
import Text from '../Text';

interface TopBarProps {
  title?: string;
  /** For a title that the page also shows whole. */
  titleLines?: number;
  /** Shares the title's place. */
  overTitle?: ReactNode;
  /** Icon buttons at the far end. */
  children?: ReactNode;
}

export default function TopBar({
  title,
  titleLines,
  overTitle,
  children,
}: TopBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={useGoBack()} />
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="heading" numberOfLines={titleLines}>
            {title}
          </Text>
        ) : null}
        {overTitle}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.sm },
  title: { flex: 1 },
});
