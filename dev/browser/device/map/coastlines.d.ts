declare module 'virtual:coastlines' {
  /** Projected, in a world that is `worldSize` units square. */
  export interface Coastline {
    box: [left: number, top: number, right: number, bottom: number];
    /** For SVG. */
    path: string;
  }
  export const worldSize: number;
  export const coastlines: Coastline[];
}
