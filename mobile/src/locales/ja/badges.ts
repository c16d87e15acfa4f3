import type { badges as english } from '../en/badges';
import type { Translation } from '../translation';

export const badges: Translation<typeof english> = {};
