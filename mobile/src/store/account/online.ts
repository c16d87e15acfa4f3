import type { Backend } from '../../api/backend';
import type { CoreStores } from '../coreStores';
import type { Background } from './background';
import type { SessionStore } from './sessionStore';

/** What each store that talks to the backend is built on. */
export interface Online extends CoreStores {
  backend: Backend;
  background: Background;
  session: SessionStore;
}
