import type { AxiosAdapter } from 'axios';
import type { AlertSound } from '../../domain/preferences';

export type Unsubscribe = () => void;

export interface Clock {
  /** Wall-clock time, in milliseconds since the epoch. */
  getNowMs(): number;
  /** Unaffected by changes of the system time; may stop during sleep. */
  getMonotonicMs(): number;
  /** Returns a function that cancels the timeout. */
  scheduleTimeout(callback: () => void, delayMs: number): () => void;
}

export interface AppLifecycle {
  /** True while the app is in the foreground and the phone is unlocked. */
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(): void;
}

export interface Socket {
  close(): void;
}

export interface Network {
  sendRequest: AxiosAdapter;
  openSocket(
    url: string,
    handlers: SocketHandlers,
    protocols?: string[],
  ): Socket;
}

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface SecureStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

/** Cues that are also delivered as notifications. */
export type NotifiedCueKind = 'agitationStart' | 'stepEnd';

/** Each kind has its own sound. */
export type CueKind =
  | NotifiedCueKind
  | 'agitationEnd'
  | 'drainWarning'
  | 'leadIn'
  | 'inversionTick';

export interface AlertOptions {
  sound: AlertSound;
  vibrate: boolean;
  alertInSilent: boolean;
}

export interface ScheduledNotification extends AlertOptions {
  id: string;
  kind: NotifiedCueKind;
  atMs: number;
  title: string;
  body: string;
  /** Android removes the notification this long after showing it. */
  timeoutMs: number;
}

export interface CountdownNotification {
  title: string;
  body: string;
  endAtMs: number;
}

/** `exactAlarmsDenied`: Android would drop every scheduled notification. */
export type NotificationPermission =
  'granted' | 'undetermined' | 'denied' | 'exactAlarmsDenied';

export interface NotificationCapabilities {
  /** The maximum number of pending notifications. */
  pendingLimit: number;
  /** True when a notification also sounds while the app is in the foreground. */
  soundsInForeground: boolean;
  /** True when `alertInSilent` applies to a locked, muted phone. */
  bypassesSilentMode: boolean;
}

export interface Notifications {
  capabilities: NotificationCapabilities;
  /** `options` selects the Android channels that are checked for a block. */
  getPermission(options: AlertOptions): Promise<NotificationPermission>;
  /** Shows the system prompt. Read the result with `getPermission`. */
  requestPermission(): Promise<void>;
  /** Opens the system settings page that grants the missing permission. */
  openSettings(permission: NotificationPermission): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Replaces a pending notification with the same id. Rejects a past `atMs`. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  /** Removes the delivered cues from the notification list. */
  dismissDelivered(): Promise<void>;
  /** Reports each notification that iOS muted because the app was on screen. */
  subscribeToMuted(listener: (id: string) => void): Unsubscribe;
  /** Shows or updates the silent countdown. No effect on iOS. */
  showCountdown(countdown: CountdownNotification): Promise<void>;
  hideCountdown(): Promise<void>;
}

export interface SoundPlayer {
  /** Loads every cue of `sound`, so that `play` starts without delay. */
  load(sound: AlertSound, alertInSilent: boolean): Promise<void>;
  /** `volume` is 0 to 1. */
  play(kind: CueKind, volume: number): void;
}

export interface Vibrator {
  vibrate(kind: CueKind | 'control'): void;
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}

export interface SystemBars {
  setHidden(isHidden: boolean): void;
  /** Matches Android's navigation bar to the app's theme. */
  setScheme(scheme: 'light' | 'dark'): void;
}

export interface Locale {
  /** The user's languages as ISO 639-1 codes, most preferred first. */
  getLanguageCodes(): string[];
  uses24HourClock(): boolean;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Reads the file as UTF-8. Check `byteCount` first. */
  readText(): Promise<string>;
}

interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Resolves to false when the user cancels. */
  saveFile(file: TextFile): Promise<boolean>;
}

export interface PickedImage {
  uri: string;
  byteCount: number;
  /** The value to append to a `FormData` upload. */
  formPart: Blob | { uri: string; name: string; type: string };
}

type ImagePickResult =
  | { status: 'picked'; image: PickedImage }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface ImagePicker {
  /** The image is JPEG or PNG: HEIC is converted on the phone. */
  pickImage(source: 'library' | 'camera'): Promise<ImagePickResult>;
}

export interface Sharing {
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
}

export interface Links {
  /** The link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
}

/** Everything that the app needs from the phone. */
export interface DeviceServices {
  clock: Clock;
  appLifecycle: AppLifecycle;
  connectivity: Connectivity;
  network: Network;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  notifications: Notifications;
  soundPlayer: SoundPlayer;
  vibrator: Vibrator;
  keepAwake: KeepAwake;
  systemBars: SystemBars;
  locale: Locale;
  files: Files;
  imagePicker: ImagePicker;
  sharing: Sharing;
  links: Links;
}
