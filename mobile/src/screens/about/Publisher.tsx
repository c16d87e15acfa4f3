import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import ListRow from '../../components/ListRow';
import { Refusal } from '../../domain/refusal';
import { useStores } from '../../hooks/useStores';

/** As much of the publisher as the build names. */
export default function Publisher(): ReactElement {
  const { t } = useTranslation();
  const { name, email = '' } = useStores().config.publisher ?? {};

  const handleWrite = (): Promise<void> =>
    Linking.openURL(`mailto:${email}`).catch(() => {
      throw new Refusal('about.noMailApp', { email });
    });

  return (
    <>
      {name ? <ListRow icon="domain" title={t('about.publisher')} subtitle={name} /> : null}
      {email ? (
        <ListRow
          icon="email-outline"
          title={t('about.contact')}
          subtitle={email}
          onPress={handleWrite}
        />
      ) : null}
    </>
  );
}
