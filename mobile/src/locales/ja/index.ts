import { account } from './account';
import { backup } from './backup';
import { badges } from './badges';
import { common } from './common';
import { explore } from './explore';
import { logging } from './logging';
import { pro } from './pro';
import { profile } from './profile';
import { regions } from './regions';
import { stats } from './stats';
import { transfer } from './transfer';
import { wrapped } from './wrapped';

export const ja = {
  ...account,
  ...backup,
  ...badges,
  ...common,
  ...explore,
  ...logging,
  ...pro,
  ...profile,
  ...regions,
  ...stats,
  ...transfer,
  ...wrapped,
};
