import { z } from 'zod';
import { mealDraftSchema } from '../domain/visits/inputs';
import { createRecordStore, type Persistence, type RecordStore } from './recordStore';

const schema = z.object({
  kept: z.object({ visitId: z.string(), mealId: z.string(), draft: mealDraftSchema }).nullable(),
});

/** Android may kill the app behind the camera, so the meal being typed is stored before it opens. */
export type MealDraftStore = RecordStore<z.infer<typeof schema>>;

export function createMealDraftStore(persistence: Persistence): MealDraftStore {
  return createRecordStore(persistence, 'mealDraft', schema, { kept: null });
}
