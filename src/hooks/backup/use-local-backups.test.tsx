import { act, renderHook } from '@testing-library/react-native';

import { useLocalBackups } from './use-local-backups';

test('ignores a listing that resolves after a later one', async () => {
  let resolveFirstRequest;
  const listFiles = jest
    .fn(async () => [])
    .mockReturnValueOnce(new Promise((resolve) => (resolveFirstRequest = resolve)))
    .mockRejectedValueOnce(new Error('EIO'));
  const services = { backupStorage: { listFiles }, logError: jest.fn() };
  const { result } = renderHook(() => useLocalBackups(services));
  await act(result.current.reloadListing);

  await act(async () => resolveFirstRequest([]));

  expect(result.current.listing.status).toBe('failed');
});
