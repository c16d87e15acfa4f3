import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Input, { type InputProps } from './Input';

interface SearchFieldProps extends Omit<InputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** While given, an arrow that leaves the search takes the place of the magnifier. */
  onLeave?: () => void;
  style?: StyleProp<ViewStyle>;
}

export default function SearchField({ onLeave, style, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.pill, { backgroundColor: usePalette().card }, style]}>
      {!onLeave && (
        <View style={styles.icon}>
          <Icon name="magnify" size={22} color="secondary" />
        </View>
      )}
      <Input
        role="searchbox"
        placeholder={props.label}
        autoCapitalize="none"
        spellCheck={false}
        enterKeyHint="search"
        {...props}
        style={styles.input}
      />
      {onLeave && (
        <IconButton
          icon="arrow-left"
          label={t('search.leave')}
          onPress={onLeave}
          style={styles.leave}
        />
      )}
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { justifyContent: 'center', borderRadius: radius.pill },
  icon: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  input: {
    minHeight: size.search,
    paddingHorizontal: 48,
    borderWidth: 0,
    borderRadius: radius.pill,
    backgroundColor: 'transparent',
  },
  leave: { position: 'absolute', left: space.xs },
  clear: { position: 'absolute', right: space.xs },
});
