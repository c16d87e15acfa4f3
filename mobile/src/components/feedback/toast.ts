import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { i18n } from '../../locales/i18n';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => unknown };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToast.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showUndo(message: string, onUndo: () => Promise<void>): void {
  showToast({ message, action: { label: i18n.t('common.undo'), onPress: onUndo } });
}

export function hideToast(toast: Toast): void {
  useToast.setState(state => (state.toast === toast ? { toast: null } : state));
}
