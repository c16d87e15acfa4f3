/** The same meridian, in the copy of the world that is nearest to `reference`. */
export function longitudeNear(lng: number, reference: number): number {
  return lng + 360 * Math.round((reference - lng) / 360);
}
