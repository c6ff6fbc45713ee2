import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceScreenPrivacy } from '../screen-privacy';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const [enableName, disableName] = Platform.select({
  ios: ['enableAppSwitcherProtectionAsync', 'disableAppSwitcherProtectionAsync'],
  android: ['preventScreenCaptureAsync', 'allowScreenCaptureAsync'],
});

beforeEach(() => jest.clearAllMocks());

it.each([
  [true, enableName],
  [false, disableName],
])('with isEnabled=%s calls only %s', async (isEnabled, expectedName) => {
  await deviceScreenPrivacy.setProtectionEnabled(isEnabled);
  const calledNames = Object.keys(ScreenCapture).filter((name) => ScreenCapture[name].mock?.calls.length > 0);
  expect(calledNames).toEqual([expectedName]);
});

it('rejects when protection cannot be enabled', async () => {
  ScreenCapture[enableName].mockRejectedValueOnce(new Error('MissingActivity'));
  await expect(deviceScreenPrivacy.setProtectionEnabled(true)).rejects.toThrow('MissingActivity');
});
