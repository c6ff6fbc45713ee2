import { Linking } from 'react-native';

import type { Links } from '../services';

export const deviceLinks: Links = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  async dialNumber(phoneNumber) {
    const url = `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
    try {
      await Linking.openURL(url);
    } catch (error) {
      // iOS also rejects when the user cancels its call prompt, which is not a failure.
      if (!(await Linking.canOpenURL(url))) throw error;
    }
  },
};
