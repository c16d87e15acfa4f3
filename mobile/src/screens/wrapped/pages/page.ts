import type { Wrapped } from '../../../domain/wrapped/wrapped';

export interface PageProps {
  wrapped: Wrapped;
  /** Whether companions are named. On a card they are not, unless the user says so. */
  showsNames: boolean;
}
