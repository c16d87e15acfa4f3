export interface Position {
  lat: number;
  lng: number;
}

export type LocateResult =
  { status: 'found'; position: Position } | { status: 'refused' } | { status: 'noFix' };

export interface Locator {
  /** Asks for permission if need be. Always resolves, and in bounded time once that is given. */
  locate(): Promise<LocateResult>;
}
