/** A list's first `rows`, and how many that leaves out. One more takes no more room than saying so. */
export function abridge<T>(list: readonly T[], rows: number): { shown: T[]; more: number } {
  const shown = list.slice(0, list.length === rows + 1 ? rows + 1 : rows);
  return { shown, more: list.length - shown.length };
}
