import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { deviceKeepAwake } from '../keep-awake';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

it('keeps a tag active until every holder has released', () => {
  const activeTags = new Set();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => activeTags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => activeTags.delete(tag));
  const releaseFirst = deviceKeepAwake.acquire();
  const releaseSecond = deviceKeepAwake.acquire();
  releaseFirst();
  expect(activeTags.size).toBe(1);
  releaseSecond();
  expect(activeTags.size).toBe(0);
});

it('handles the rejections that follow a destroyed activity', () => {
  const rejection = Promise.reject(new Error('The current activity is no longer available'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(activateKeepAwakeAsync).mockReturnValue(rejection);
  jest.mocked(deactivateKeepAwake).mockReturnValue(rejection);
  deviceKeepAwake.acquire()();
  expect(catchSpy).toHaveBeenCalledTimes(2);
});
