import type { ReactNode } from 'react';
import Button from '../../components/Button';
import { present } from '../../components/feedback/overlays';
import Sheet from '../../components/feedback/Sheet';
import { i18n } from '../../locales/i18n';
import Passage from './Passage';
import Publisher from './Publisher';

export function presentDocument(title: string, content: ReactNode): Promise<void> {
  return present(close => (
    <Sheet title={title} onClose={close}>
      {content}
      <Button kind="outline" label={i18n.t('common.done')} onPress={close} />
    </Sheet>
  ));
}

/** A sheet, so that it opens over the Paywall as well as from About, with no connection. */
export function presentNotice(notice: 'privacy' | 'terms' | 'credits'): Promise<void> {
  const parts = i18n.t(`notices.${notice}.parts`, { returnObjects: true });
  return presentDocument(
    i18n.t(`notices.${notice}.title`),
    <>
      {Object.values(parts).map(part => (
        <Passage key={part.heading} {...part} />
      ))}
      {notice !== 'credits' && <Publisher />}
    </>,
  );
}
