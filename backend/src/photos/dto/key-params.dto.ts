import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

/** A key holds a slash, so a route spells its prefix out. */
export const KEY_PATTERN = 'p/:name';

export class KeyParamsDto extends createZodDto(
  z.object({ name: z.hex() }).transform(({ name }) => ({ key: `p/${name}` })),
) {}
