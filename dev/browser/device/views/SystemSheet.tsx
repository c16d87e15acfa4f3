import type { ReactElement, ReactNode, SyntheticEvent } from 'react';
import { Modal } from 'react-native';
import './views.css';

export interface SystemSheetProps {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** Takes the place of a dialog that the phone's system would draw. */
export default function SystemSheet({
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}: SystemSheetProps): ReactElement {
  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    onConfirm();
  }

  function handleClick(event: SyntheticEvent): void {
    // React would pass the click up to a pressable that the sheet was opened from.
    event.stopPropagation();
    if (event.target === event.currentTarget) {
      onCancel();
    }
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <div className="system-scrim" onClick={handleClick}>
        <form className="system-sheet" onSubmit={handleSubmit}>
          <h2>{title}</h2>
          {children}
          <div className="system-row">
            {cancelLabel && (
              <button type="button" onClick={onCancel}>
                {cancelLabel}
              </button>
            )}
            <button type="submit">{confirmLabel}</button>
          </div>
        </form>
      </div>
    </Modal>
  );
}
