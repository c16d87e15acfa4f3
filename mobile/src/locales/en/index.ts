import { common } from './common';
import { logging } from './logging';
import { profile } from './profile';
import { regions } from './regions';

export const en = { ...common, ...regions, ...logging, ...profile };
