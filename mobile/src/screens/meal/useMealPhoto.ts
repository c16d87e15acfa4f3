import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { MealDraft } from '../../domain/visits/inputs';
import { useStores } from '../../hooks/useStores';
import { usePickPhotos } from '../photos/usePickPhotos';

interface MealPhoto {
  isPicking: boolean;
  pick: () => Promise<void>;
  /** Settles once a picture that is still being copied is in the form. */
  arrived: () => Promise<unknown>;
}

/** Picks the form's picture, and keeps the draft on the phone for as long as the form is open. */
export function useMealPhoto(
  visitId: string,
  mealId: string,
  { getValues, setValue }: Pick<UseFormReturn<MealDraft>, 'getValues' | 'setValue'>,
): MealPhoto {
  const { mealDraft, photoFiles } = useStores();
  const { pickPhotos, isPicking } = usePickPhotos();
  const [picked] = useState(() => [getValues('photo') ?? []].flat());
  const picking = useRef<Promise<void>>(null);
  const isOpen = useRef(false);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
      void mealDraft.close(visitId, picked);
    };
  }, [mealDraft, visitId, picked]);

  async function pick(): Promise<void> {
    const keep = (): Promise<void> => mealDraft.keep({ visitId, mealId, draft: getValues() });
    await keep();
    const [photo] = await pickPhotos(1);
    if (photo && isOpen.current) {
      picked.push(photo);
      setValue('photo', photo, { shouldDirty: true });
      await keep();
    } else if (photo) {
      await photoFiles.discard([photo]);
    }
  }

  return {
    isPicking,
    pick: () => (picking.current = pick()),
    arrived: async () => picking.current?.catch(() => undefined),
  };
}
