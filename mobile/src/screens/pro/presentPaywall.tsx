import { present } from '../../components/feedback/overlays';
import Sheet from '../../components/feedback/Sheet';
import Text from '../../components/Text';
import type { ProFeature } from '../../domain/pro/access';
import { i18n } from '../../locales/i18n';

export async function presentPaywall(feature?: ProFeature): Promise<void> {
  await present(close => (
    <Sheet title={i18n.t('pro.name')} onClose={close}>
      <Text>{i18n.t(feature ? `pro.locked.${feature}` : 'pro.pitch')}</Text>
    </Sheet>
  ));
}
