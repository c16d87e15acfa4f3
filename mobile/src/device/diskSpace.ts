export interface DiskSpace {
  freeBytes(): Promise<number>;
  /** Empties the cache folder, and removes what the pickers and the resizer left elsewhere. */
  clearTemporaryFiles(): Promise<void>;
}
