import { useLayoutEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

const drafts = new WeakMap<object, FieldValues>();

/**
 * Keeps a sheet's input while the sheet is put aside, as it is when the Paywall asks for sign-in.
 * Each showing of a sheet has an `onClose` of its own, which serves to name it.
 */
export function useKeptDraft<T extends FieldValues>(
  onClose: () => void,
  { getValues, reset }: Pick<UseFormReturn<T>, 'getValues' | 'reset'>,
): void {
  useLayoutEffect(() => {
    const draft = drafts.get(onClose);
    if (draft) {
      reset(draft as T, { keepDefaultValues: true });
    }
    return () => void drafts.set(onClose, getValues());
  }, [onClose, getValues, reset]);
}
