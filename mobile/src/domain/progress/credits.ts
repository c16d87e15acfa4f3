import { z } from 'zod';

/**
 * Attractions marked "ridden before", by id. They have no date, so they count toward coaster
 * credits and a park's progress, and never toward days, rides, XP or Wrapped.
 */
export const creditsSchema = z.record(z.string().min(1), z.object({ addedAt: z.iso.datetime() }));
export type Credits = z.infer<typeof creditsSchema>;
