import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';

import { deviceServices } from '../device-services';
import { DialogDateTimePicker } from '../dialog-date-time-picker';
import { InlineDateTimePicker } from '../inline-date-time-picker';

jest.mock('../../../../modules/native-surfaces', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-application', () => ({ nativeApplicationVersion: '1.2.3' }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn(async () => true) }));
jest.mock('react-native-view-shot', () => ({}));

it('keeps the splash screen until hideSplashScreen is called', () => {
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).not.toHaveBeenCalled();
  deviceServices.hideSplashScreen();
  expect(hide).toHaveBeenCalledTimes(1);
});

it('provides the inline picker on iOS and the dialog on Android', () => {
  expect(deviceServices.DateTimePicker).toBe(Platform.OS === 'ios' ? InlineDateTimePicker : DialogDateTimePicker);
});

it('reports the version of the installed app', () => {
  expect(deviceServices.appVersion).toBe('1.2.3');
});

it('reads back a stored value', async () => {
  await deviceServices.keyValueStore.setItem('key', 'value');
  expect(await deviceServices.keyValueStore.getItem('key')).toBe('value');
});
