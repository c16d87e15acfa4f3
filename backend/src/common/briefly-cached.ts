/** After this, the next caller loads the value again and waits for it. */
export const FRESH_MS = 200;
/** Until this, those who call during that load get the last value, so a busy server never stalls. */
export const USABLE_MS = 1000;

/** Shares one load among the callers of the next moment. A failed load leaves nothing to share. */
export class BrieflyCached<T> {
  private state: { last?: { value: T; at: number }; loading?: Promise<T> } = {};

  constructor(private readonly load: () => Promise<T>) {}

  get(): T | Promise<T> {
    const { state } = this;
    if (state.last && performance.now() - state.last.at < (state.loading ? USABLE_MS : FRESH_MS)) {
      return state.last.value;
    }
    if (!state.loading) {
      const settle = (last?: typeof state.last): void => {
        state.last = last;
        state.loading = undefined;
      };
      state.loading = this.load();
      state.loading.then(
        value => settle({ value, at: performance.now() }),
        () => settle(),
      );
    }
    return state.loading;
  }

  /** A load that is under way settles into the old state, where no one looks. */
  forget(): void {
    this.state = {};
  }
}
