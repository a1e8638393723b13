import { renderHook } from '@testing-library/react-native';

import { useRefreshOnReturn } from './use-refresh-on-return';

function renderSession(initialProps) {
  const refreshSession = jest.fn();
  const { rerender } = renderHook(
    ({ isCovered }) => useRefreshOnReturn(refreshSession, isCovered),
    { initialProps },
  );
  return { refreshSession, rerender };
}

test('does not refresh on mount', () => {
  const { refreshSession } = renderSession({ isCovered: false });

  expect(refreshSession).not.toHaveBeenCalled();
});

test('refreshes once when the screen is uncovered', () => {
  const { refreshSession, rerender } = renderSession({ isCovered: true });

  rerender({ isCovered: false });

  expect(refreshSession).toHaveBeenCalledTimes(1);
});
