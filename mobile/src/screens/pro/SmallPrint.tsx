import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { size, space } from '../../theme/tokens';
import { presentNotice } from '../about/presentNotice';
import { useRestore } from './useRestore';

export default function SmallPrint(): ReactElement {
  const { t } = useTranslation();
  const links = [
    { label: t('pro.restore'), onPress: useRestore() },
    { label: t('notices.privacy.title'), onPress: () => presentNotice('privacy') },
    { label: t('notices.terms.title'), onPress: () => presentNotice('terms') },
  ];
  return (
    <View style={styles.links}>
      {links.map(({ label, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.link}>
          <Text variant="caption">{label}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  link: {
    minHeight: size.touch,
    minWidth: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
});
