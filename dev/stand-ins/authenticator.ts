import type { Authenticator } from '@/services/services';

export const browserAuthenticator: Authenticator = {
  getSecurityLevel: async () => 'biometric',
  getBiometricType: async () => 'faceId',
  authenticate: async (promptMessage) =>
    window.confirm(`Face ID stand-in: ${promptMessage}`) ? 'success' : 'cancelled',
};
