import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { DeviceCalendars } from './calendars/deviceCalendars';
import type { BarcodeScannerProps, Camera, ScreenBrightness } from './cards/devices';
import type { FileDownloader } from './fileDownloader';
import type { DeviceLocale } from './format/applyLocale';
import type { Preferences } from './preferences';
import type { Notifications } from './reminders/notifications';
import type { PushGateway } from './reminders/pushGateway';
import type { GoogleAccountPicker } from './session/googleAccountPicker';
import type { KeyValueStorage } from './storage';

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  /** Only the part that `mode` names is meaningful. */
  onChange(value: Date): void;
}

/** Everything outside the app's own code. An entry point hands it to `App`. */
export interface Services {
  apiUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  createId(): string;
  /** The phone's clock, which may be wrong. Ops are stamped with it after the server's correction. */
  getDeviceTimeMs(): number;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  /** Calls `listener` when a retry is worthwhile. It is a hint only. Returns a function that unsubscribes. */
  subscribeToConnectivity(listener: () => void): () => void;
  notifications: Notifications;
  pushGateway?: PushGateway;
  /** Without one, the app sells nothing. */
  billing?: Billing;
  /** Absent on a platform that has no Google client id. */
  pickGoogleAccount?: GoogleAccountPicker;
  downloadFile: FileDownloader;
  deviceCalendars: DeviceCalendars;
  /** Resolves with the link under `returnUrl` at which the page ended, or null if the user closed it. */
  openConsentPage(url: string, returnUrl: string): Promise<string | null>;
  shareText(text: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  getDeviceLocale(): DeviceLocale;
  /** Themes what the system draws inside the app, such as pickers and the iOS keyboard. */
  setAppearance(appearance: Preferences['appearance']): void;
  camera: Camera;
  brightness: ScreenBrightness;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
