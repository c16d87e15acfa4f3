import type { ReactElement } from 'react';
import type { View } from 'react-native';

/** Times are `YYYY-MM-DDTHH:mm` with no zone, so that the phone's own zone can't shift them. */
export interface DateTimePickerProps {
  visible: boolean;
  /** The part of `value` that the user may change. The other part comes back as it was. */
  mode: 'date' | 'time';
  value: string;
  /** The first and last date on offer, as `YYYY-MM-DD`. */
  range?: { from: string; to: string };
  language: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface PagerProps {
  page: number;
  /** Called when the user swipes to another page. */
  onPageChange: (page: number) => void;
  children: ReactElement[];
}

export interface ViewCapture {
  /** Renders a visible, laid-out view to a temporary PNG of exactly that many pixels. */
  capture(view: View, pixels: { width: number; height: number }): Promise<string>;
}
