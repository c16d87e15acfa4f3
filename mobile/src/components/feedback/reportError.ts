import { ProRefusal } from '../../domain/pro/access';
import { Refusal } from '../../domain/refusal';
import { i18n, translateKey } from '../../locales/i18n';
import { openPaywall } from './paywall';
import { showToast } from './toast';

export function describeError(error: unknown): string {
  return error instanceof Refusal
    ? translateKey(error.message, error.values)
    : i18n.t('common.unexpected');
}

/** Tells the user why what they asked for did not happen. */
export function reportError(error: unknown): void {
  if (error instanceof ProRefusal) {
    void openPaywall(error.feature);
    return;
  }
  if (!(error instanceof Refusal)) {
    console.error(error);
  }
  showToast({ message: describeError(error), isError: true });
}
