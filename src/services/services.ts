import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { LocalDate } from '@/domain/time/local-date';
import type { TimeZone, WallClock } from '@/domain/time/timestamp';
import type { KeyValueStore } from '@/storage/key-value-store';

export type Unsubscribe = () => void;

export interface Clock extends TimeZone {
  getEpochMs(): number;
}

export type AppActivity = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getActivity(): AppActivity;
  subscribe(listener: (activity: AppActivity) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** BCP 47, such as `en-NZ`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  /** ISO 4217. */
  currencyCode: string;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekdayIndex: number;
  is24HourClock: boolean;
}

export type DeviceSecurityLevel = 'none' | 'passcode' | 'biometric';
export type BiometricType = 'faceId' | 'touchId' | 'generic';
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'noPasscode';

export interface Authenticator {
  getSecurityLevel(): Promise<DeviceSecurityLevel>;
  getBiometricType(): Promise<BiometricType>;
  /** Prompts for biometrics with the passcode as fallback. Never rejects. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

export interface ScreenPrivacy {
  /** Hides the app's content in the system app switcher. */
  setProtectionEnabled(isEnabled: boolean): Promise<void>;
}

export interface TextFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

export interface FileExporter {
  /** Writes `file` to the cache and opens the share sheet. Resolves alike on success and on cancel. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Deletes the files of earlier exports. Called at launch, because a receiver may read a file after sharing ends. */
  deleteExportedFiles(): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
  /** Deletes the picker's cache copy. */
  release(): void;
}

export interface FileImporter {
  /** Resolves to null on cancel. */
  pickFile(): Promise<PickedFile | null>;
}

export interface ImageSharer {
  /** Renders `view` to a PNG of `size` pixels and opens the share sheet. Resolves alike on success and on cancel. */
  shareView(view: View, size: { width: number; height: number }): Promise<void>;
}

export type HapticEffect = 'selection' | 'soft' | 'success' | 'warning';

export interface Haptics {
  play(effect: HapticEffect): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: WallClock;
  minimumDate: LocalDate;
  maximumDate: LocalDate;
  onChange: (value: WallClock) => void;
  /** Called when a picker that is a system dialog closes. An inline picker stays until it is unmounted. */
  onClose: () => void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquire(): Unsubscribe;
}

export interface Links {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Opens the phone dialler. Rejects on a device that cannot place calls. */
  dialNumber(phoneNumber: string): Promise<void>;
}

/** The link to widgets, the watch and voice shortcuts. */
export interface SnapshotPublisher {
  publishSnapshot(snapshotJson: string): Promise<void>;
}

export interface QueuedEventFile {
  fileName: string;
  json: string;
}

/** Resets logged by voice or on the watch, waiting to be merged. */
export interface EventQueue {
  readEvents(): Promise<QueuedEventFile[]>;
  deleteEvents(fileNames: string[]): Promise<void>;
  /** Calls `listener` when an event is queued while JavaScript is running. */
  subscribe(listener: () => void): Unsubscribe;
}

/** All device I/O. The entry point supplies the implementations. */
export interface Services {
  keyValueStore: KeyValueStore;
  clock: Clock;
  appLifecycle: AppLifecycle;
  authenticator: Authenticator;
  screenPrivacy: ScreenPrivacy;
  fileExporter: FileExporter;
  fileImporter: FileImporter;
  imageSharer: ImageSharer;
  haptics: Haptics;
  keepAwake: KeepAwake;
  links: Links;
  snapshotPublisher: SnapshotPublisher;
  eventQueue: EventQueue;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  appVersion: string;
  /** Returns a UUID. */
  createId: () => string;
  getLocale: () => DeviceLocale;
  hideSplashScreen: () => void;
}
