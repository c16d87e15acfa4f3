import { differenceBy } from 'es-toolkit';
import { z } from 'zod';
import { mealDraftSchema, type PhotoFile } from '../domain/visits/inputs';
import type { LogStore } from './log/logStore';
import type { PhotoFiles } from './photoFiles';
import { createRecordStore, type Persistence, type RecordStore } from './recordStore';

const keptSchema = z.object({ visitId: z.string(), mealId: z.string(), draft: mealDraftSchema });
type KeptMeal = z.infer<typeof keptSchema>;

/** Android may kill the app behind the camera, so the meal being typed is stored before it opens. */
export interface MealDraftStore extends RecordStore<{ kept: KeptMeal | null }> {
  keep(meal: KeptMeal): Promise<void>;
  /** The form is gone: forgets the draft, and the pictures picked for it that were never saved. */
  close(visitId: string, picked: PhotoFile[]): Promise<void>;
}

export function createMealDraftStore(
  persistence: Persistence,
  log: LogStore,
  photoFiles: PhotoFiles,
): MealDraftStore {
  const schema = z.object({ kept: keptSchema.nullable() });
  const store = createRecordStore(persistence, 'mealDraft', schema, { kept: null });
  return {
    ...store,
    keep: kept => store.update(() => ({ kept })),

    async close(visitId, picked) {
      try {
        await store.update(state => (state.kept ? { kept: null } : state));
        // This waits its turn behind a save that is still being written.
        await log.load([visitId]);
      } catch {
        // The form then opens again at the next launch, and needs its picture.
        return;
      }
      await photoFiles.discard(
        differenceBy(picked, log.visit(visitId)?.photos ?? [], ({ id }) => id),
      );
    },
  };
}
