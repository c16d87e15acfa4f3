import { range } from 'es-toolkit';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import { describeError } from '../../components/feedback/reportError';
import Screen from '../../components/layout/Screen';
import TopBar from '../../components/layout/TopBar';
import Text from '../../components/Text';
import type { PageName } from '../../domain/wrapped/wrapped';
import { useIsPro, useRequirePro } from '../../hooks/usePro';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import CardControls from './CardControls';
import CardPreview from './CardPreview';
import { DEFAULT_OPTIONS, type CardOptions, type CardProps } from './cards/card';
import { createStage } from './stage';
import { TEMPLATES, type Template } from './templates';
import TemplateStrip from './TemplateStrip';

interface CardStudioProps extends Pick<CardProps, 'material'> {
  /** The page of Wrapped to start on. */
  page?: PageName;
}

export default function CardStudio({ material, page }: CardStudioProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { shareCards } = useStores();
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  const view = useRef<View>(null);
  const [stage] = useState(createStage);
  const [name, setName] = useState<Template['name']>(page ? 'wrapped' : 'summary');
  const [wanted, setIndex] = useState(page ? Math.max(0, material.wrapped.pages.indexOf(page)) : 0);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [isSharing, setSharing] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  const isOpen = (other: Template): boolean => isPro || !other.isPro;
  const template = TEMPLATES.find(other => other.name === name && isOpen(other)) ?? TEMPLATES[0];
  const count = template.count?.({ material, options }) ?? 1;
  const index = Math.min(wanted, count - 1);
  const card = { material, options, index };
  const shared = template.sharesAll ? range(count) : [index];
  const keyOf = (image: number): string => `${template.name} ${options.format} ${image}`;
  const handleChange = (change: Partial<CardOptions>): void =>
    setOptions({ ...options, ...change });

  function handleChoose(next: Template): unknown {
    const choose = (): void => {
      setName(next.name);
      setIndex(0);
    };
    return isOpen(next) ? choose() : requirePro('cards').then(hasPro => hasPro && choose());
  }

  async function show(image: number): Promise<View> {
    setIndex(image);
    await stage.whenDrawn(keyOf(image));
    if (!view.current) {
      throw new Error('The card has left the screen');
    }
    return view.current;
  }

  async function handleShare(): Promise<void> {
    setFailure(null);
    setSharing(true);
    const cards = shared.map(image => () => show(image));
    await shareCards({ name: template.name, format: options.format, cards }).catch(error =>
      setFailure(describeError(error)),
    );
    setIndex(index);
    setSharing(false);
  }

  const shareLabel =
    shared.length > 1 ? t('shareCard.shareAll', { total: count }) : t('common.share');
  return (
    <Screen>
      <TopBar title={t('common.share')}>
        {(['story', 'square'] as const).map(format => (
          <Chip
            key={format}
            role="radio"
            label={t(`shareCard.formats.${format}`)}
            selected={format === options.format}
            disabled={isSharing}
            onPress={() => handleChange({ format })}
          />
        ))}
      </TopBar>
      <ScrollView bounces={false} contentContainerStyle={styles.grow}>
        <View style={[styles.grow, styles.studio]}>
          <CardPreview ref={view} cardKey={keyOf(index)} format={options.format} stage={stage}>
            <template.Card {...card} />
          </CardPreview>
          <View style={[styles.studio, isSharing && styles.frozen]}>
            <CardControls
              template={template}
              card={card}
              count={count}
              onTurn={setIndex}
              onChange={handleChange}
            />
            <TemplateStrip material={material} chosen={template} onChoose={handleChoose} />
          </View>
        </View>
      </ScrollView>
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        {failure && (
          <Text centered role="alert" aria-live="assertive" variant="detail" color="danger">
            {failure}
          </Text>
        )}
        <Button
          icon={failure ? 'refresh' : 'share-variant'}
          label={failure ? t('common.retry') : shareLabel}
          loading={isSharing}
          onPress={handleShare}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  studio: { gap: space.sm },
  frozen: { pointerEvents: 'none' },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
