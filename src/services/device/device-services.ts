import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeApplicationVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Services } from '../services';
import { deviceAppLifecycle } from './app-lifecycle';
import { deviceAuthenticator } from './authenticator';
import { deviceClock } from './clock';
import { DialogDateTimePicker } from './dialog-date-time-picker';
import { deviceEventQueue } from './event-queue';
import { deviceFileExporter } from './file-exporter';
import { deviceFileImporter } from './file-importer';
import { deviceHaptics } from './haptics';
import { deviceImageSharer } from './image-sharer';
import { InlineDateTimePicker } from './inline-date-time-picker';
import { deviceKeepAwake } from './keep-awake';
import { deviceLinks } from './links';
import { getDeviceLocale } from './locale';
import { deviceScreenPrivacy } from './screen-privacy';
import { deviceSnapshotPublisher } from './snapshot-publisher';
import { hideDeviceSplashScreen } from './splash-screen';

export const deviceServices: Services = {
  keyValueStore: AsyncStorage,
  clock: deviceClock,
  appLifecycle: deviceAppLifecycle,
  authenticator: deviceAuthenticator,
  screenPrivacy: deviceScreenPrivacy,
  fileExporter: deviceFileExporter,
  fileImporter: deviceFileImporter,
  imageSharer: deviceImageSharer,
  haptics: deviceHaptics,
  keepAwake: deviceKeepAwake,
  links: deviceLinks,
  snapshotPublisher: deviceSnapshotPublisher,
  eventQueue: deviceEventQueue,
  DateTimePicker: Platform.OS === 'ios' ? InlineDateTimePicker : DialogDateTimePicker,
  appVersion: nativeApplicationVersion ?? 'unknown',
  createId: randomUUID,
  getLocale: getDeviceLocale,
  hideSplashScreen: hideDeviceSplashScreen,
};
