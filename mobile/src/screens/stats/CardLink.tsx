import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Icon, { type IconName } from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { surfaces } from '../../theme/palette';
import { size, space } from '../../theme/tokens';

interface CardLinkProps {
  label: string;
  figure?: string;
  icon?: IconName;
  onPress: () => unknown;
}

/** A row at the foot of a card, which leads on from it. */
export default function CardLink({
  label,
  figure,
  icon = 'chevron-right',
  onPress,
}: CardLinkProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      {figure ? (
        <Text variant="detail" color="secondary">
          {figure}
        </Text>
      ) : null}
      <Icon name={icon} size={20} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: size.touch + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.xs,
    marginBottom: -space.md,
    borderTopWidth: 1,
    borderTopColor: surfaces.dark.border,
  },
  label: { flex: 1 },
});
