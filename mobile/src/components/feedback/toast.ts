import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { i18n } from '../../locales/i18n';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => unknown };
}

/** An error has a place of its own, so that good news about something else never hides it. */
export const useToasts = create<{ notice?: Toast; error?: Toast }>(() => ({}));

const placeOf = (toast: Toast): 'notice' | 'error' => (toast.isError ? 'error' : 'notice');

export function showToast(toast: Toast): void {
  useToasts.setState({ [placeOf(toast)]: toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showUndo(message: string, onUndo: () => Promise<void>): void {
  showToast({ message, action: { label: i18n.t('common.undo'), onPress: onUndo } });
}

export function hideToast(toast: Toast): void {
  const place = placeOf(toast);
  useToasts.setState(state => (state[place] === toast ? { [place]: undefined } : state));
}
