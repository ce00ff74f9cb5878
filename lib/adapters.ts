import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';

import type { ColorScheme } from '@/constants/colors';

/** `getItem` resolves to null for a missing key. Every method rejects if the device fails. */
export type StorageAdapter = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

export type SecureStoreAdapter = StorageAdapter & {
  deleteItem(key: string): Promise<void>;
};

export type BiometricKind = 'face' | 'fingerprint';
export type AuthenticationResult = 'success' | 'failure' | 'unavailable';

export type BiometricsAdapter = {
  /** Resolves to null if no face or fingerprint is enrolled. */
  getEnrolledKind(): Promise<BiometricKind | null>;
  hasDevicePasscode(): Promise<boolean>;
  /** Accepts a face or fingerprint, never the device passcode. */
  authenticateWithBiometrics(promptMessage: string): Promise<AuthenticationResult>;
  /** Accepts any authentication that unlocks the device, including its passcode. */
  authenticateDeviceOwner(promptMessage: string): Promise<AuthenticationResult>;
};

export type NotificationsAdapter = {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if it can still be shown, and resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  scheduleNotification(text: string, date: Date): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  openSystemSettings(): Promise<void>;
};

export type SharedFile = {
  name: string;
  mimeType: 'text/csv' | 'application/json' | 'text/plain';
  text: string;
};
export type PickedFile = { name: string; byteCount: number; readBytes(): Promise<Uint8Array> };

export type FilesAdapter = {
  /** Writes `file` as UTF-8 and opens the share sheet. Resolves identically if the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the cached copies of shared and picked files. */
  deleteCachedFiles(): Promise<void>;
};

export type CryptoAdapter = {
  createId(): string;
  getRandomBytes(byteCount: number): Promise<Uint8Array>;
  /** PBKDF2-HMAC-SHA256 with a 32-byte result. */
  deriveKey(secret: string, salt: Uint8Array, iterationCount: number): Promise<Uint8Array>;
  /** AES-256-GCM without associated data. The 16-byte tag is appended to the result. */
  encryptBytes(key: Uint8Array, nonce: Uint8Array, plaintext: Uint8Array): Promise<Uint8Array>;
  /** The inverse of `encryptBytes`. Resolves to null if the tag does not match. */
  decryptBytes(key: Uint8Array, nonce: Uint8Array, ciphertext: Uint8Array): Promise<Uint8Array | null>;
};

export type DatePickerProps = {
  date: Date;
  minimumDate: Date;
  maximumDate: Date;
  colorScheme: ColorScheme;
  onChange: (date: Date) => void;
  onDismiss: () => void;
};

export type DatePickerAdapter = {
  /** A `dialog` picker opens when it mounts and reports one date. An `inline` picker reports every change. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DatePickerProps>;
};

export type ScreenCaptureAdapter = {
  setCaptureBlocked(isBlocked: boolean): Promise<void>;
};

export type ScreenReaderAdapter = {
  announceText(text: string): void;
  focusElement(element: HostInstance): void;
};

export type HapticKind = 'selection' | 'success' | 'error';

export type HapticsAdapter = {
  playHaptic(kind: HapticKind): void;
};

type ClockAdapter = {
  getNow(): Date;
};

export type Region = {
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: string;
  groupSeparator: string;
};

export type DeviceAdapter = {
  getRegion(): Region;
  getAppVersion(): string;
};

/** Everything that the app needs from the device. The entry point passes one set to `registerApp`. */
export type Adapters = {
  storage: StorageAdapter;
  secureStore: SecureStoreAdapter;
  biometrics: BiometricsAdapter;
  notifications: NotificationsAdapter;
  files: FilesAdapter;
  crypto: CryptoAdapter;
  datePicker: DatePickerAdapter;
  screenCapture: ScreenCaptureAdapter;
  screenReader: ScreenReaderAdapter;
  haptics: HapticsAdapter;
  clock: ClockAdapter;
  device: DeviceAdapter;
};
