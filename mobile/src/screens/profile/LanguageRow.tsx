import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { choose } from '../../components/feedback/choose';
import ListRow from '../../components/ListRow';
import { settingsSchema } from '../../domain/settings';
import { useStores } from '../../hooks/useStores';

export default function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStores();
  const current = useStore(settings, state => state.language);

  async function handlePress(): Promise<void> {
    const language = await choose(
      t('profile.language'),
      settingsSchema.shape.language.options.map(value => ({
        value,
        label: t(`profile.languages.${value}`),
        selected: value === current,
      })),
    );
    if (language) {
      await settings.set({ language });
    }
  }

  return (
    <ListRow
      icon="translate"
      title={t('profile.language')}
      subtitle={t(`profile.languages.${current}`)}
      onPress={handlePress}
    />
  );
}
