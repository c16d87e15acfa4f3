import type { pro as english } from '../en/pro';
import type { Translation } from '../translation';

export const pro: Translation<typeof english> = {};
