import { act, renderHook } from '@testing-library/react-native';
import { useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { deferRender } from './defer-render';
import { useConcurrentStore } from './use-concurrent-store';

/** Records each committed pair of an urgent state and the store's `cardIndex`. */
function renderStore() {
  const store = createStore(() => ({ cardIndex: 0 }));
  const onCommit = jest.fn();
  const { result } = renderHook(() => {
    const [isPressed, setIsPressed] = useState(false);
    const { cardIndex } = useConcurrentStore(store);
    useLayoutEffect(() => void onCommit({ isPressed, cardIndex }), [isPressed, cardIndex]);
    return setIsPressed;
  });
  onCommit.mockClear();
  return {
    store,
    listCommits: () => onCommit.mock.calls.flat(),
    setIsPressed: result.current,
    setCardIndex: (cardIndex) => store.setState({ cardIndex }),
  };
}

test('renders an ordinary change with the urgent updates', () => {
  const { listCommits, setIsPressed, setCardIndex } = renderStore();

  act(() => {
    setCardIndex(1);
    setIsPressed(true);
  });

  expect(listCommits()).toEqual([{ isPressed: true, cardIndex: 1 }]);
});

test('renders a deferred change after the urgent updates', () => {
  const { listCommits, setIsPressed, setCardIndex } = renderStore();

  act(() => {
    deferRender(setCardIndex)(1);
    setIsPressed(true);
  });

  expect(listCommits()).toEqual([
    { isPressed: true, cardIndex: 0 },
    { isPressed: true, cardIndex: 1 },
  ]);
});

test('never renders a deferred change that an ordinary change has superseded', () => {
  const { listCommits, setCardIndex } = renderStore();

  act(() => {
    deferRender(setCardIndex)(1);
    setCardIndex(2);
  });

  expect(listCommits()).toEqual([{ isPressed: false, cardIndex: 2 }]);
});

test('renders a change that precedes its subscription', () => {
  const store = createStore(() => ({ cardIndex: 0 }));

  const { result } = renderHook(() => {
    useLayoutEffect(() => store.setState({ cardIndex: 1 }), []);
    return useConcurrentStore(store);
  });

  expect(result.current).toEqual({ cardIndex: 1 });
});

test('returns the result of a deferred action synchronously', () => {
  const addOne = deferRender((value) => value + 1);

  expect(addOne(1)).toBe(2);
});
