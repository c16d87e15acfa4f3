/** A part's share in whole percent. Only nothing is 0, and only everything is 100. */
export function shareOf(part: number, whole: number): string {
  const percent = (100 * part) / whole;
  if (percent > 0 && percent < 1) {
    return '<1%';
  }
  return `${percent > 99 ? Math.floor(percent) : Math.round(percent)}%`;
}
