import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { AuthenticationResult, Authenticator, BiometricType, DeviceSecurityLevel } from '../services';

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];
// iOS reports a missing passcode as `passcode_not_set`, and Android as `not_enrolled`.
const MISSING_PASSCODE_ERRORS: readonly LocalAuthenticationError[] = ['passcode_not_set', 'not_enrolled'];

async function getSecurityLevel(): Promise<DeviceSecurityLevel> {
  const level = await getEnrolledLevelAsync();
  if (level === SecurityLevel.NONE) return 'none';
  return level === SecurityLevel.SECRET ? 'passcode' : 'biometric';
}

async function getBiometricType(): Promise<BiometricType> {
  if (Platform.OS !== 'ios') return 'generic';
  const types = await supportedAuthenticationTypesAsync();
  if (types.includes(AuthenticationType.FACIAL_RECOGNITION)) return 'faceId';
  return types.includes(AuthenticationType.FINGERPRINT) ? 'touchId' : 'generic';
}

async function classifyError(error: LocalAuthenticationError): Promise<AuthenticationResult> {
  if (CANCELLATION_ERRORS.includes(error)) return 'cancelled';
  // `noPasscode` turns the lock off, and on iOS `not_enrolled` refers to biometrics alone, so the level must confirm it.
  const isPasscodeMissing = MISSING_PASSCODE_ERRORS.includes(error) && (await getSecurityLevel()) === 'none';
  return isPasscodeMissing ? 'noPasscode' : 'failed';
}

async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
  try {
    const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    return result.success ? 'success' : await classifyError(result.error);
  } catch {
    return 'failed';
  }
}

export const deviceAuthenticator: Authenticator = { getSecurityLevel, getBiometricType, authenticate };
