import { i18n } from '../../locales/i18n';
import Dialog, { type Question } from './Dialog';
import { present } from './overlays';

export async function confirm(question: Question): Promise<boolean> {
  return (await present<boolean>(close => <Dialog {...question} onAnswer={close} />)) ?? false;
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('common.discardTitle'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    destructive: true,
  });
}
