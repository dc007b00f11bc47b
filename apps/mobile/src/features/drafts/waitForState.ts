import type { StoreApi } from 'zustand/vanilla';

/** Resolves when the store's state satisfies `predicate`, or as soon as `signal` is aborted. */
export function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    signal.addEventListener('abort', checkState);
    checkState();

    function checkState(): void {
      if (!signal.aborted && !predicate(store.getState())) return;
      unsubscribe();
      signal.removeEventListener('abort', checkState);
      resolve();
    }
  });
}
