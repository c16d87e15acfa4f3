import type { wrapped as english } from '../en/wrapped';
import type { Translation } from '../translation';

export const wrapped: Translation<typeof english> = {};
