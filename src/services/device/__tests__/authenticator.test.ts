import { authenticateAsync, getEnrolledLevelAsync, supportedAuthenticationTypesAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';

import { deviceAuthenticator } from '../authenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

it.each([
  [0, 'none'],
  [1, 'passcode'],
  [2, 'biometric'],
  [3, 'biometric'],
])('maps enrolled level %i to %s', async (level, expectedLevel) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
  expect(await deviceAuthenticator.getSecurityLevel()).toBe(expectedLevel);
});

it.each([
  [[2], 'faceId'],
  [[1], 'touchId'],
  [[], 'generic'],
])('maps authentication types %j to %s on iOS and to generic on Android', async (types, expectedIosType) => {
  jest.mocked(supportedAuthenticationTypesAsync).mockResolvedValue(types);
  expect(await deviceAuthenticator.getBiometricType()).toBe(Platform.OS === 'ios' ? expectedIosType : 'generic');
});

it('prompts with the passcode as fallback', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  expect(await deviceAuthenticator.authenticate('Unlock')).toBe('success');
  expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Unlock', disableDeviceFallback: false });
});

it.each([
  ['user_cancel', 3, 'cancelled'],
  ['system_cancel', 3, 'cancelled'],
  ['app_cancel', 3, 'cancelled'],
  ['authentication_failed', 3, 'failed'],
  ['lockout', 1, 'failed'],
  ['not_available', 1, 'failed'],
  ['unknown: -1004, User interaction required.', 0, 'failed'],
  ['passcode_not_set', 0, 'noPasscode'],
  ['not_enrolled', 0, 'noPasscode'],
  ['not_enrolled', 1, 'failed'],
])('maps error "%s" at enrolled level %i to %s', async (error, level, expectedResult) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
  expect(await deviceAuthenticator.authenticate('Unlock')).toBe(expectedResult);
});

it('returns failed when the prompt rejects', async () => {
  jest.mocked(authenticateAsync).mockRejectedValue(new Error('MissingActivity'));
  expect(await deviceAuthenticator.authenticate('Unlock')).toBe('failed');
});

it('returns failed when a missing passcode cannot be confirmed', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'not_enrolled' });
  jest.mocked(getEnrolledLevelAsync).mockRejectedValue(new Error('ReactContextLost'));
  expect(await deviceAuthenticator.authenticate('Unlock')).toBe('failed');
});
