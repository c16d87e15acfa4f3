/** How long one instance can take to notice what another instance, or a command, has changed. */
export const FRESH_MS = 200;

/** Shares one load among the callers of the next moment. A failed load is not kept. */
export class BrieflyCached<T> {
  private entry?: { value: Promise<T>; staleAt: number };

  constructor(private readonly load: () => Promise<T>) {}

  get(): Promise<T> {
    if (!this.entry || performance.now() >= this.entry.staleAt) {
      const entry = { value: this.load(), staleAt: Infinity };
      entry.value.then(
        () => (entry.staleAt = performance.now() + FRESH_MS),
        () => (entry.staleAt = 0),
      );
      this.entry = entry;
    }
    return this.entry.value;
  }

  forget(): void {
    this.entry = undefined;
  }
}
