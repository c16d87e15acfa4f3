import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import SheetScreen from '../../components/layout/SheetScreen';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsPro, useRequirePro } from '../../hooks/usePro';
import { useStores } from '../../hooks/useStores';
import { ACCENTS, THEME_COLORS } from '../../theme/accents';
import { space } from '../../theme/tokens';
import { AccentContext } from '../../theme/usePalette';
import Swatch from './Swatch';
import ThemePreview from './ThemePreview';
import { useThemeColor } from './useThemeColor';

/** Anyone may try a colour here. Keeping it takes Pro. */
export default function ThemeColorScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStores();
  const goBack = useGoBack();
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  const current = useThemeColor();
  const [themeColor, setThemeColor] = useState(current);
  const isChanged = themeColor !== current;

  async function handleUse(): Promise<void> {
    if (!isChanged) {
      goBack();
    } else if (await requirePro('themes')) {
      await settings.set({ themeColor }).then(goBack);
    }
  }

  return (
    <SheetScreen
      title={t('themes.title')}
      scrolls={false}
      footer={
        <Button
          icon={isChanged && !isPro ? 'lock' : undefined}
          label={t('themes.use')}
          onPress={handleUse}
        />
      }>
      <AccentContext value={ACCENTS[themeColor]}>
        <ThemePreview name={t(`themes.names.${themeColor}`)} />
      </AccentContext>
      <ScrollView>
        <View role="radiogroup" aria-label={t('themes.title')} style={styles.grid}>
          {THEME_COLORS.map(color => (
            <Swatch
              key={color}
              color={color}
              selected={color === themeColor}
              onPress={() => setThemeColor(color)}
            />
          ))}
        </View>
      </ScrollView>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, padding: space.sm },
});
