import { act, renderHook } from '@testing-library/react-native';

import { useSingleAction } from '@/hooks/useSingleAction';

test('two calls before the action settles start it once', async () => {
  const action = jest.fn(async () => {});
  const { result } = await renderHook(() => useSingleAction(action));
  await act(() => Promise.all([result.current.run(), result.current.run()]));

  expect(action).toHaveBeenCalledTimes(1);
});

test('a rejected action can run again', async () => {
  const action = jest.fn().mockRejectedValueOnce(new Error('Failed')).mockResolvedValue(undefined);
  const { result } = await renderHook(() => useSingleAction(action));
  await act(() => expect(result.current.run()).rejects.toThrow('Failed'));
  await act(() => result.current.run());

  expect(action).toHaveBeenCalledTimes(2);
});
