import { AppState } from 'react-native';

import { deviceAppLifecycle } from '../app-lifecycle';

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('reports status %s as %s', (status, expectedActivity) => {
  const listener = jest.fn();
  deviceAppLifecycle.subscribe(listener);
  AppState.currentState = status;
  jest.mocked(AppState.addEventListener).mock.lastCall[1](status);
  expect(listener).toHaveBeenCalledWith(expectedActivity);
  expect(deviceAppLifecycle.getActivity()).toBe(expectedActivity);
});

it('removes its subscription on unsubscribe', () => {
  const remove = jest.fn();
  jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove });
  deviceAppLifecycle.subscribe(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(1);
});
