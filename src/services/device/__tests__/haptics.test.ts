import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { deviceHaptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

it.each([
  ['selection', selectionAsync, []],
  ['soft', impactAsync, ['soft']],
  ['success', notificationAsync, ['success']],
  ['warning', notificationAsync, ['warning']],
])('plays the %s effect', (effect, expectedFunction, expectedArguments) => {
  deviceHaptics.play(effect);
  expect(expectedFunction).toHaveBeenLastCalledWith(...expectedArguments);
});

it('handles the rejection of a device without haptics', () => {
  const rejection = Promise.reject(new Error('UnavailabilityError'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(selectionAsync).mockReturnValueOnce(rejection);
  deviceHaptics.play('selection');
  expect(catchSpy).toHaveBeenCalledTimes(1);
});
