import { clamp } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Deferred from '../../components/Deferred';
import ProLock from '../../components/ProLock';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { DEFAULT_OPTIONS, type CardOptions, type CardProps } from './cards/card';
import { WIDTH } from './poster/frame';
import PosterFrame from './poster/PosterFrame';
import { TEMPLATES, type Template } from './templates';

interface TemplateStripProps extends Pick<CardProps, 'material'> {
  chosen: Template;
  onChoose: (template: Template) => unknown;
}

const SIDE = 66;
const MOST_GROWTH = 1.3;
const options: CardOptions = { ...DEFAULT_OPTIONS, format: 'square' };

export default function TemplateStrip({
  material,
  chosen,
  onChoose,
}: TemplateStripProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const width = (SIDE + 10) * clamp(useWindowDimensions().fontScale, 1, MOST_GROWTH);
  const miniatures = useMemo(
    () =>
      TEMPLATES.filter(({ isEmpty }) => !isEmpty?.(material)).map(template => ({
        template,
        picture: (
          <PosterFrame format="square" width={SIDE} pixels={WIDTH} cornerRadius={radius.tag}>
            <Deferred>
              <template.Card material={material} options={options} index={0} />
            </Deferred>
          </PosterFrame>
        ),
      })),
    [material],
  );
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('shareCard.template')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}>
      {miniatures.map(({ template, picture }) => (
        <Touchable
          key={template.name}
          role="radio"
          aria-checked={template === chosen}
          onPress={() => onChoose(template)}
          style={[styles.choice, { width }]}>
          <View
            aria-hidden
            style={[
              styles.ring,
              { borderColor: palette[template === chosen ? 'text' : 'ground'] },
            ]}>
            <View style={[styles.blank, { backgroundColor: palette.card }]}>{picture}</View>
          </View>
          <Text
            centered
            variant="caption"
            color={template === chosen ? 'text' : 'secondary'}
            maxFontSizeMultiplier={MOST_GROWTH}>
            {t(`shareCard.templates.${template.name}`)}
          </Text>
          {template.isPro && <ProLock compact style={styles.lock} />}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  row: { gap: space.xs, paddingHorizontal: space.lg },
  choice: { alignItems: 'center', gap: space.xs },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.control },
  blank: { borderRadius: radius.tag },
  lock: { position: 'absolute', top: 0, right: 0, borderWidth: 1.5 },
});
