/** An exported card's size in pixels. */
export const FORMATS = {
  story: { width: 1080, height: 1920 },
  square: { width: 1080, height: 1080 },
} as const;

export type CardFormat = keyof typeof FORMATS;

/** The width of the largest card that fits in an area. */
export function widthWithin(area: { width: number; height: number }, format: CardFormat): number {
  const { width, height } = FORMATS[format];
  return Math.floor(Math.min(area.width, (area.height * width) / height));
}
