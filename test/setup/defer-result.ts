import { act } from '@testing-library/react-native';

import { advanceTimers } from './user-actions';

/** Keeps the next call of `mock` pending until the returned function resolves it. */
export function deferResult(mock: Pick<jest.Mock, 'mockReturnValueOnce'>) {
  let resolveCall: (result: unknown) => void;
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return async (result?: unknown) => {
    await act(async () => resolveCall(result));
    await advanceTimers();
  };
}
