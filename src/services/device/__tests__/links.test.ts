import { Linking } from 'react-native';

import { deviceLinks } from '../links';

it('returns the URL that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('daymark://home');
  expect(await deviceLinks.getInitialUrl()).toBe('daymark://home');
});

it('forwards URLs and removes its subscription on unsubscribe', () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  jest.mocked(Linking.addEventListener).mockReturnValue({ remove });
  const unsubscribe = deviceLinks.subscribe(listener);
  jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url: 'daymark://home' });
  unsubscribe();
  expect(listener).toHaveBeenCalledWith('daymark://home');
  expect(remove).toHaveBeenCalledTimes(1);
});

it('dials a number without its separators', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await deviceLinks.dialNumber('+1 (202) 555-0100');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+12025550100');
});

describe('when openURL rejects', () => {
  beforeEach(() => jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL')));

  it('rejects on a device that cannot place calls', async () => {
    jest.mocked(Linking.canOpenURL).mockResolvedValue(false);
    await expect(deviceLinks.dialNumber('5550100')).rejects.toThrow('Unable to open URL');
  });

  it('resolves on a device that can, because the user cancelled the call prompt', async () => {
    jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
    await expect(deviceLinks.dialNumber('5550100')).resolves.toBeUndefined();
  });
});
