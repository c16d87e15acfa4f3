import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { size, space } from '../../theme/tokens';
import type { CardOptions, CardProps } from './cards/card';
import type { Template } from './templates';

interface CardControlsProps {
  template: Template;
  card: CardProps;
  count: number;
  onTurn: (index: number) => void;
  onChange: (change: Partial<CardOptions>) => void;
}

export default function CardControls({
  template,
  card,
  count,
  onTurn,
  onChange,
}: CardControlsProps): ReactElement {
  const { t } = useTranslation();
  const { index, options } = card;
  const toggle = (name: 'names' | 'notes', option: 'showsNames' | 'showsNotes'): ReactElement => (
    <Chip
      label={t(`shareCard.${name}`)}
      aria-label={t(`shareCard.${name}Label`)}
      icon={options[option] ? 'eye' : 'eye-off-outline'}
      selected={options[option]}
      onPress={() => onChange({ [option]: !options[option] })}
    />
  );
  return (
    <ChipRow style={styles.controls}>
      {count > 1 && (
        <View style={styles.stepper}>
          <IconButton
            icon="chevron-left"
            label={t('shareCard.previous')}
            disabled={index === 0}
            onPress={() => onTurn(index - 1)}
          />
          <Text variant="label" aria-live="polite">{`${index + 1} / ${count}`}</Text>
          <IconButton
            icon="chevron-right"
            label={t('shareCard.next')}
            disabled={index === count - 1}
            onPress={() => onTurn(index + 1)}
          />
        </View>
      )}
      {!template.hasOwnColors && (
        <IconButton
          icon="palette"
          kind="outline"
          label={t('shareCard.color')}
          onPress={() => onChange({ recolorings: options.recolorings + 1 })}
        />
      )}
      {template.hasNames?.(card) && toggle('names', 'showsNames')}
      {template.hasNotes?.(card) && toggle('notes', 'showsNotes')}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  controls: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.sm },
  stepper: { flexDirection: 'row', alignItems: 'center' },
});
