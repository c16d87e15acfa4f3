import type { Maintenance } from './maintenance';

/** Loads Nest and Prisma only for the commands that need them. */
export async function onDatabase<T>(work: (services: Maintenance) => Promise<T>): Promise<T> {
  const { maintain } = await import('./maintenance');
  return maintain(work);
}
