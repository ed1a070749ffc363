import { act, renderHook } from '@testing-library/react-native';

import { useAsyncAction } from './useAsyncAction';

test('isBusy is true until the action settles', async () => {
  let resolveAction!: () => void;
  const action = () => new Promise<void>((resolve) => (resolveAction = resolve));
  const { result } = renderHook(() => useAsyncAction(action));

  act(() => void result.current.run());
  expect(result.current.isBusy).toBe(true);
  await act(async () => resolveAction());

  expect(result.current.isBusy).toBe(false);
});

test('a second call before the next render is ignored', async () => {
  const action = jest.fn(async () => {});
  const { result } = renderHook(() => useAsyncAction(action));

  await act(() => Promise.all([result.current.run(), result.current.run()]));

  expect(action).toHaveBeenCalledTimes(1);
});

test('a rejection is exposed as an ApiError', async () => {
  const action = jest.fn().mockRejectedValue(new Error('The action failed.'));
  const { result } = renderHook(() => useAsyncAction(action));

  await act(() => result.current.run());

  expect(result.current.error).toMatchObject({ code: 'unknown_error' });
});

test('a successful retry clears the error', async () => {
  const action = jest.fn().mockRejectedValueOnce(new Error('The action failed.'));
  const { result } = renderHook(() => useAsyncAction(action));
  await act(() => result.current.run());

  await act(() => result.current.run());

  expect(result.current.error).toBeNull();
});
