import { startTransition } from 'react';

/**
 * Returns `action` as a transition. It still runs at once, but the queries and concurrent stores
 * that it changes render together afterwards, in slices that yield to input. Until then the previous
 * frame accepts input, so `action` must ignore a call that no longer fits its store's state.
 */
export function deferRender<Parameters extends unknown[], Result>(
  action: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Result {
  return (...parameters) => {
    let result!: Result;
    startTransition(() => {
      result = action(...parameters);
    });
    return result;
  };
}
