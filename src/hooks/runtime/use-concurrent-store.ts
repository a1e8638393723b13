import { useEffect, useState } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/**
 * Follows `selectValue(state)` like zustand's `useStore`, which renders every change synchronously.
 * Here a change inside a transition stays part of it. Without `isSubscribed` the last value is kept.
 * `store` and `selectValue` must be constant.
 */
export function useConcurrentSelection<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
  isSubscribed: boolean,
): Value {
  const [value, setValue] = useState(() => selectValue(store.getState()));
  const [wasSubscribed, setWasSubscribed] = useState(isSubscribed);
  if (isSubscribed !== wasSubscribed) {
    setWasSubscribed(isSubscribed);
    // The effect would catch up only after a frame with the outdated value.
    if (isSubscribed) setValue(selectValue(store.getState()));
  }

  useEffect(() => {
    if (!isSubscribed) return;
    const updateValue = (): void => setValue(selectValue(store.getState()));
    // `store` can change between the render and this effect.
    updateValue();
    return store.subscribe(updateValue);
  }, [store, selectValue, isSubscribed]);

  return value;
}

function selectState<State>(state: State): State {
  return state;
}

/** Follows the whole state of `store`, as `useConcurrentSelection` does. */
export function useConcurrentStore<State>(store: StoreApi<State>): State {
  return useConcurrentSelection(store, selectState, true);
}
