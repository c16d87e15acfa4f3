declare module 'virtual:coastlines' {
  export interface Coastline {
    box: [west: number, south: number, east: number, north: number];
    /** `[lat, lng]` pairs as JSON, so that a coast costs nothing until it comes into view. */
    points: string;
  }
  const coastlines: Coastline[];
  export default coastlines;
}
