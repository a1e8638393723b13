import { act, renderHook } from '@testing-library/react-native';
import { Fragment } from 'react';

import { DeferredRefresh } from '@/components/library/DeferredRefresh';
import { ScreenFocusContext } from '@/hooks/navigation/use-is-screen-focused';
import { createRevisionStore } from '@/stores/revision-store';

import { useQuery } from './use-query';
import { RuntimeContext } from './use-runtime';
import { createFakeClock } from '../../../test/fakes/clock.fake';

function renderQuery({ isFocused, Boundary = Fragment }) {
  const revisionStore = createRevisionStore({ clock: createFakeClock() });
  const runtime = { database: {}, revisionStore };
  const query = jest.fn(() => [{ id: 'card-1' }]);
  const screenState = { isFocused };
  const { result, rerender } = renderHook(() => useQuery(query), {
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>
        <ScreenFocusContext value={screenState.isFocused}>
          <Boundary>{children}</Boundary>
        </ScreenFocusContext>
      </RuntimeContext>
    ),
  });
  query.mockClear();
  return {
    query,
    result,
    focusScreen() {
      screenState.isFocused = true;
      rerender();
    },
    emitCommit: () => act(revisionStore.getState().incrementRevision),
  };
}

test('reruns after a commit while its screen is focused', () => {
  const { query, emitCommit } = renderQuery({ isFocused: true });

  emitCommit();

  expect(query).toHaveBeenCalledTimes(1);
});

test('does not rerun while its screen is unfocused', () => {
  const { query, emitCommit } = renderQuery({ isFocused: false });

  emitCommit();

  expect(query).not.toHaveBeenCalled();
});

test('reruns once when a screen that missed commits regains focus', () => {
  const { query, focusScreen, emitCommit } = renderQuery({ isFocused: false });
  emitCommit();
  emitCommit();

  focusScreen();

  expect(query).toHaveBeenCalledTimes(1);
});

test('keeps the identity of a result that a commit did not change', () => {
  const { result, emitCommit } = renderQuery({ isFocused: true });
  const initialRows = result.current;

  emitCommit();

  expect(result.current).toBe(initialRows);
});

describe('inside DeferredRefresh', () => {
  test('does not rerun while its screen is unfocused', () => {
    const { query, emitCommit } = renderQuery({ isFocused: false, Boundary: DeferredRefresh });

    emitCommit();

    expect(query).not.toHaveBeenCalled();
  });

  test('reruns once when its screen regains focus', () => {
    const { query, focusScreen, emitCommit } = renderQuery({
      isFocused: false,
      Boundary: DeferredRefresh,
    });
    emitCommit();

    focusScreen();

    expect(query).toHaveBeenCalledTimes(1);
  });
});
