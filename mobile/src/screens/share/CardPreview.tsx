import { useLayoutEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FORMATS, widthWithin, type CardFormat } from '../../domain/share/formats';
import { radius, space } from '../../theme/tokens';
import PosterFrame from './poster/PosterFrame';
import type { Stage } from './stage';

interface CardPreviewProps {
  /** Names the card to the stage. */
  cardKey: string;
  format: CardFormat;
  stage: Stage;
  ref: Ref<View>;
  children: ReactNode;
}

/** The very view that is exported, shown as large as there is room for. */
export default function CardPreview({
  cardKey,
  format,
  stage,
  ref,
  children,
}: CardPreviewProps): ReactElement {
  const { t } = useTranslation();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const width = widthWithin(area, format);
  useLayoutEffect(() => () => stage.show(null), [stage, cardKey]);
  return (
    <View
      role="group"
      aria-label={t('shareCard.preview')}
      onLayout={event => setArea(event.nativeEvent.layout)}
      style={styles.area}>
      {width > 0 && (
        <View accessible style={styles.card}>
          <PosterFrame
            key={cardKey}
            ref={ref}
            format={format}
            width={width}
            pixels={FORMATS[format].width}
            cornerRadius={radius.card}
            hold={stage.hold}
            onLayout={() => stage.show(cardKey)}>
            {children}
          </PosterFrame>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: space.xs,
    marginHorizontal: space.gutter,
  },
  card: { position: 'absolute' },
});
