import { z } from 'zod';

/** A wait that the server asked for. */
export const pauseSchema = z.object({ from: z.number(), ms: z.number() });
export type Pause = z.infer<typeof pauseSchema>;

/** None once the clock has been set back: the server is then the better judge. */
export function pauseLeft(pause: Pause | undefined, now: number): number {
  return pause && now >= pause.from ? Math.max(0, pause.from + pause.ms - now) : 0;
}
