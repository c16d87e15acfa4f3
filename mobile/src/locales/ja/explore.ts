import type { explore as english } from '../en/explore';
import type { Translation } from '../translation';

export const explore: Translation<typeof english> = {};
